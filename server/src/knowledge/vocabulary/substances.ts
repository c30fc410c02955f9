import { words } from '../lists';

const ELEMENTS = `
  aluminium aluminum antimony argon arsenic barium beryllium bismuth boron bromine cadmium caesium
  calcium carbon cerium cesium chlorine chromium cobalt copper dysprosium erbium europium fluorine
  gadolinium gallium germanium gold hafnium holmium hydrogen indium iodine iridium iron lanthanum lead
  lithium lutetium magnesium manganese mercury molybdenum neodymium nickel niobium nitrogen osmium
  oxygen palladium phosphorus platinum potassium praseodymium rhenium rhodium rubidium ruthenium
  samarium scandium selenium silicon silver sodium strontium sulfur sulphur tantalum tellurium terbium
  thallium thorium tin titanium tungsten uranium vanadium ytterbium yttrium zinc zirconium deuterium`;

const IONS = `
  ammonium ferric ferrous cupric cuprous mercuric mercurous stannous stannic ceric cobaltous manganous
  uranyl acetate acrylate alginate arsenate arsenite ascorbate azide benzoate bicarbonate bisulfate
  bisulfite borate borohydride bromate bromide carbide carbonate chlorate chloride chlorite chromate
  citrate cyanate cyanide deoxycholate dichromate dihydrogen dioxide disodium dipotassium dithionite
  ferricyanide ferrocyanide fluoride formate gluconate glutamate hydride hydrochloride hydroxide
  hypochlorite iodate iodide lactate metabisulfite metabisulphite molybdate nitrate nitride nitrite
  nitroprusside oleate oxalate oxide pentoxide perchlorate periodate permanganate peroxide persulfate
  persulphate phosphate phosphite phthalate pyruvate salicylate selenate selenite silicate stearate
  succinate sulfate sulfide sulfite sulphate sulphide sulphite tartrate tetraborate thiocyanate
  thiosulfate thiosulphate trioxide tungstate vanadate bisulphate bisulphite
  monoxide trisodium tripotassium tetrasodium diammonium pyrophosphate orthophosphate metavanadate
  hexacyanoferrate hydrobromide dihydrochloride isothiocyanate malate maleate fumarate propionate`;

const ACIDS = `
  acid acetic adipic ascorbic aspartic barbituric benzoic boric boronic butyric carboxylic chromic
  cinnamic citric folic formic fumaric gallic gibberellic glutamic humic hydrobromic hydrochloric
  hydrofluoric lactic lauric linoleic maleic malic malonic nicotinic nitric oleic orthophosphoric
  oxalic palmitic perchloric periodic phosphoric phthalic picric propionic salicylic selenic sorbic stearic
  succinic sulfamic sulfanilic sulfonic sulfuric sulphuric tannic tartaric trichloroacetic
  trifluoroacetic uric`;

const ORGANICS = `
  acetaldehyde acetamide acetanilide acetone acetonitrile acetophenone acrylamide alcohol alum alumina
  ammonia amyl anhydride aniline anisole anthracene anthrone bentonite benzaldehyde benzene benzophenone
  benzyl borax butanol butyl caffeine camphor catechol celite charcoal chloroform cresol cyclohexane
  dichloromethane diethyl dimethyl dimethylformamide dioxane diphenylamine dodecyl ester ethanol
  ethanolamine ether ethyl ethylene formaldehyde formalin formamide glutaraldehyde glycerin glycerine
  glycerol glycol graphite guanidine heptane hexane hexanes hydrazine hydroquinone hydroxylamine
  imidazole isoamyl isopropanol isopropyl kaolin ketone lauryl lime menthol mercaptoethanol methanol
  methyl methylene naphthalene naphthol ninhydrin octane octanol paraffin paraformaldehyde pentane
  petroleum phenanthroline phenol phenyl piperidine polyethylene polyvinyl propanol propylene pyridine
  pyrogallol quinoline resorcinol silica silicone soda styrene sulfoxide sulphoxide talc tetrachloride
  tetrahydrofuran thiourea thymol toluene triethanolamine triethylamine urea vanillin water xylene xylenes
  benzoin benzil biphenyl butanone carbazole cumene dithizone eugenol furfural hexamine iodoform
  limonene morpholine naphtha nitrobenzene pyrrole quinine saccharin spirit turpentine zeolite
  amberlite dowex sephadex sepharose ficoll percoll pluronic tergitol nonidet balsam gum`;

const DYES = `
  acridine alcian alizarin azure black blue brilliant bromocresol bromophenol bromothymol carbol
  carmine congo coomassie crystal eosin eriochrome ethidium fluorescein fuchsin gentian giemsa green
  haematoxylin hematoxylin hoechst indigo leishman litmus lugol malachite murexide nigrosin orange
  orcein phenolphthalein ponceau propidium purple red resazurin rhodamine safranin sudan toluidine
  trypan violet yellow benedict fehling nessler biuret folin ciocalteu kovacs schiff bradford
  wright ziehl neelsen barfoed molisch millon seliwanoff tollens dragendorff drabkin laemmli
  karl fischer wijs calcein calmagite ferroin xylenol thymolphthalein`;

const BIOCHEMICALS = `
  actin adenine adenosine agar agarose alanine albumin amphotericin ampicillin amylase arabinose
  arginine asparagine betaine biotin carbenicillin casein catalase cellulase cellulose chitosan
  chloramphenicol cholesterol choline collagen collagenase creatinine cysteine cystine dexamethasone
  dextran dextrin dextrose dithiothreitol doxycycline fibronectin fructose galactose gelatin gentamicin
  glucose glutamine glutathione glycine glycogen hemoglobin heparin histidine histone inositol insulin
  isoleucine kanamycin kinase lactose lecithin leucine ligase lipase lysine lysozyme maltose mannitol
  mannose methionine nuclease pectin penicillin pepsin peptone peroxidase phenylalanine phosphatase
  polymerase proline protease protein proteinase puromycin quercetin riboflavin ribose serine
  sorbitol starch streptavidin streptomycin sucrose tetracycline thiamine threonine transcriptase
  trehalose tris triton trizma trypsin tryptone tryptophan tubulin tween tyrosine valine vitamin
  xylose yeast bilirubin triglycerides polysorbate aprotinin blasticidin
  ciprofloxacin colchicine creatine cycloheximide cytosine dopamine erythromycin geneticin guanine
  hygromycin inulin kinetin laminin leupeptin matrigel melatonin neomycin nystatin pancreatin papain
  rapamycin rifampicin saponin spectinomycin spermidine tamoxifen thrombin thymidine thymine
  tocopherol tricine uracil urease uridine vancomycin xylitol cetrimide endonuclease exonuclease`;

/** Written with their own capitals. */
const ABBREVIATIONS = `
  ATP BCA BSA cDNA CTAB DAPI DMEM DMF DMSO DNA DNase dNTP DPBS DPD DTT EDTA EGTA ELISA FBS FITC GAPDH
  HBSS HCl HEPES HRP IMDM IPTG MEM MES MOPS MTT NADH NaOH PBS PCR PEG PMSF qPCR RNA RNase
  RPMI SSC SYBR TAE Taq TBE TBS TEMED THF TMB TRIzol DEPC RIPA CHAPS PIPES TCEP DPPH ABTS mRNA siRNA
  dsDNA AgeI ApaI BamHI BglII BsaI BsmBI ClaI DpnI EcoRI EcoRV HindIII KpnI MluI NcoI NdeI NheI NotI
  PstI SacI SalI SmaI SpeI XbaI XhoI COD BOD TOC TDS ORP KCl NaCl HIV HCV HBsAg CRP hCG TSH`;

/** English words that name a substance. Misread words are mended towards these. */
export const SUBSTANCES = [
  ELEMENTS,
  IONS,
  ACIDS,
  ORGANICS,
  DYES,
  BIOCHEMICALS,
  ABBREVIATIONS,
].flatMap(words);
