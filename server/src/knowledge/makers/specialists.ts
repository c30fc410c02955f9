import { named } from './maker';

const MOLECULAR_AND_CELL_BIOLOGY = `
  Agilent = Agilent Technologies, Stratagene, Dako, PerkinElmer, Revvity, Beckman Coulter, Amersham
  Pharmacia, Whatman, Molecular Probes, eBioscience, Novagen, Affymetrix, USB Corporation, Bioline
  Meridian Bioscience, Kapa Biosystems, Quantabio, Lucigen, Epicentre, Biotium, Omega Bio-tek
  Integrated DNA Technologies = IDT, Twist Bioscience, Oxford Nanopore Technologies = Nanopore
  Pacific Biosciences = PacBio, Norgen Biotek, MO BIO Laboratories, MP Biomedicals = mpbio
  Jena Bioscience, Solis BioDyne, NZYTech, EURx, A&A Biotechnology, PCR Biosystems, Eurogentec
  Eurofins, Nippon Genetics, Analytik Jena, Peqlab, Biozym, Ampliqon, Canvax, Evrogen, SibEnzyme
  STEMCELL Technologies, PromoCell, PAN-Biotech, Biowest, Biosera, Capricorn Scientific, Biochrom
  PAA Laboratories, Euroclone, Wisent, Atlanta Biologicals, Gemini Bio-Products, Irvine Scientific
  Caisson Labs, ScienCell, ATCC, InvivoGen, Mirus Bio, Polyplus, ibidi, Teknova, Quality Biological
  Boston BioProducts, Gold Biotechnology = GoldBio, Research Products International = RPI
  G-Biosciences, National Diagnostics, Hampton Research, Anatrace, Avanti Polar Lipids, Worthington
  Duchefa Biochemie = Duchefa, PhytoTech Labs, Megazyme, Novozymes, Genesee Scientific, LI-COR`;

const ANTIBODIES_AND_COMPOUNDS = `
  R&D Systems, Bio-Techne, Novus Biologicals, Tocris, PeproTech, Cayman Chemical, Selleckchem, APExBIO
  TargetMol, Enzo Life Sciences, BioVision, Vector Laboratories, Rockland, SouthernBiotech, OriGene
  Bethyl Laboratories, Active Motif, Diagenode, Bio X Cell, Boster, RayBiotech, MyBioSource, Biorbyt
  Synaptic Systems, Alomone Labs, Atlas Antibodies, Agrisera, Mabtech, Tonbo, Cytek, AAT Bioquest
  Lumiprobe, US Biological, LKT Laboratories, Cell Marque, Biocare Medical, Leica Biosystems, Ventana
  Epredia, Sakura Finetek, Bio-Optica, Diapath, BioGnost, RAL Diagnostics, StatLab`;

const CULTURE_MEDIA = `
  Remel, Neogen, Acumedia, Lab M, Hardy Diagnostics, Condalab = Pronadisa = Laboratorios Conda
  Liofilchem, Biolife, Biokar Diagnostics = Biokar, Mast Group, CHROMagar, Microbiologics, Sifin
  Pro-Lab Diagnostics, BioMaxima, Graso, Alpha Biosciences, Copan`;

const DIAGNOSTICS = `
  Abbott, Alere, Siemens = Siemens Healthineers, Bayer, bioMérieux, Ortho Clinical Diagnostics, Quidel
  Cepheid, Hologic, DiaSorin, Grifols, Immucor, Werfen, Instrumentation Laboratory, Stago, Radiometer
  Randox, DiaSys, Erba = Erba Mannheim, HUMAN Diagnostics = Human Gesellschaft, Spinreact, BioSystems
  Linear Chemicals = Cromatest, Química Clínica Aplicada, ELITech, Biolabo, Cypress Diagnostics, Dialab
  Fortress Diagnostics, Lorne Laboratories, Plasmatec, Pointe Scientific, Teco Diagnostics, Monobind
  Trinity Biotech, Euroimmun, R-Biopharm, DRG Instruments, Vircell, CerTest, Cormay, Chronolab, IDEXX
  ACON Laboratories, CTK Biotech, Streck, HemoCue, Helena Laboratories, Sebia, Diatron, Boule`;

const WATER_TESTING_AND_STANDARDS = `
  Palintest, Taylor Technologies, CHEMetrics, Oakton, Eutech Instruments, WTW, YSI, Xylem, Crison
  Milwaukee Instruments, Apera Instruments, Atlas Scientific, Cole-Parmer, Hamilton, Salifert, Seachem
  Aquanal, Water-i.d., AccuStandard, Restek, Cerilliant, Inorganic Ventures, SPEX CertiPrep, CPAchem
  SCP Science, High-Purity Standards, LGC Standards, Dr. Ehrenstorfer, Waters Corporation, Phenomenex`;

/** Makers by their field of work. */
export const SPECIALIST_MAKERS = [
  MOLECULAR_AND_CELL_BIOLOGY,
  ANTIBODIES_AND_COMPOUNDS,
  CULTURE_MEDIA,
  DIAGNOSTICS,
  WATER_TESTING_AND_STANDARDS,
].flatMap(named);
