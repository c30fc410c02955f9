import { words } from '../lists';

/** Words for a kind of product, and for what life-science and testing products work on. */
export const PRODUCT_WORDS = words(`
  antibody antigen anti assay beads broth buffer calibrator cocktail conjugate control diluent dye
  enzyme extract gel indicator inhibitor kit ladder marker medium media mix mastermix oil primer probe
  reagent resin saline serum solution stain standard substrate supplement test strips vector wax
  alkalinity hardness conductivity turbidity electrode calibration cleaner lyse lysis wash elution
  binding loading blocking running transfer reaction sample extraction purification isolation
  digestion detection transfection sequencing synthesis amplification ligation library cloning master
  miniprep plasmid genomic reverse restriction competent cells cell culture recombinant monoclonal
  polyclonal secondary rabbit mouse goat donkey rat human bovine fetal foetal calf horse sheep blood
  plasma urine western blot nutrient macconkey mueller hinton sabouraud luria bertani potato malt soy
  soya soybean tryptic beef meat brain heart infusion bile plate count selective bacteriological
  dulbecco dulbeccos eagle modified minimum essential balanced buffered hanks murashige skoog gram
  molecular sieve sieves rapid total free universal amino pH mAb pAb buffers reagents standards tests paper
  cassette column columns cartridge discs titrant electrolyte developer fixative mountant mounting
  decolorizer staining stripping resuspension neutralization dilution enrichment growth basal
  triple sugar coliform salmonella shigella listeria anaerobic viability proliferation
  quantification expression recovery cleanup viral nucleic tissue stem fluorescent fluorescence pathogen
  covid sars influenza malaria dengue pregnancy grouping real time one step hot start IgG IgM`);

/** Words that qualify a name and follow it, but name nothing by themselves. */
export const FORM_WORDS = words(`
  anhydrous hydrate hydrated monohydrate dihydrate trihydrate tetrahydrate pentahydrate hexahydrate
  heptahydrate octahydrate nonahydrate decahydrate dodecahydrate hemihydrate monobasic dibasic tribasic
  salt salts base basic acidic neutral powder pellets flakes granules granular crystals crystalline
  turnings dust foil wire metal liquid tablets glacial absolute concentrated fuming activated active
  denatured distilled deionized soluble dried fused precipitated light heavy white resublimed lumps
  chips shot ribbon fine coarse mesh saturated aqueous dilute lyophilized low high mini midi maxi plus`);

/** Words that join the parts of a name. */
export const JOINING_WORDS = words('and for with without of in from de di du da do et y');
