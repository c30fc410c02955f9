import { named } from './maker';

const SOUTH_ASIA = `
  Sisco Research Laboratories (SRL) = Sisco Research = SRL = srlchem
  Central Drug House (CDH) = Central Drug House = CDH = cdhfinechemical
  S D Fine-Chem = SDFCL = sdfine, Qualigens, Rankem, Ranbaxy, Finar, Molychem, Spectrochem
  Thomas Baker, Nice Chemicals = NICE, Avra Synthesis = Avra, Otto Chemie, Alpha Chemika
  Oxford Lab Fine Chem = Oxford Lab Chem = Oxford Laboratory, Qualikems, Research-Lab Fine Chem
  Titan Biotech = TM Media, Burgoyne Burbidges = Burgoyne, Reachem, Isochem, Labogens, Chemsynth
  Suvchem, Pallav Chemicals = Pallav, Vizag Chemical, Ases Chemical Works, Avarice, Bio-Lab Diagnostics
  Sarabhai Chemicals, Glaxo Laboratories, Microxpress, Tulip Diagnostics, Span Diagnostics, Arkray
  Agappe, Transasia, J. Mitra, Coral Clinical Systems, Beacon Diagnostics, Accurex, Meril, GeNei
  Reckon Diagnostics, Pathozyme, Stanbio Reagents, Akshar Chem, Chemdyes, Bangalore Fine Chem`;

const EAST_ASIA = `
  Sinopharm Chemical Reagent = Sinopharm = 国药集团 = 沪试, Xilong Scientific = Xilong = 西陇科学 = 西陇化工
  Energy Chemical = 安耐吉, Bidepharm = 毕得医药, BLD Pharm, Adamas = Adamas-beta, J&K Scientific = 百灵威
  Meryer = 迈瑞尔, Rhawn = 罗恩试剂, Innochem = 伊诺凯, Kermel = 科密欧, Damao = 大茂化学, Kelong = 科隆化学
  Guangzhou Chemical Reagent = 广州化学试剂, Guanghua = 光华科技, Fuchen = 福晨化学, Zhiyuan = 致远化学
  Lingfeng = 凌峰化学, Yuanye = 源叶生物, Solarbio = 索莱宝, Beyotime = 碧云天, Sangon Biotech = Sangon = 生工生物
  Vazyme = 诺唯赞, Yeasen = 翌圣, Tiangen = 天根生化, TransGen Biotech = 全式金, Biosharp, Servicebio = 赛维尔
  Elabscience, ABclonal, Sino Biological, GenScript, Cusabio, Bioss, Procell, Hopebio = 海博生物
  Huankai = 环凯, Mindray = 迈瑞, Wondfo, Sansure Biotech, Daan Gene, Dirui, Autobio, Snibe, Getein, BGI
  Junsei Chemical = Junsei = 純正化学, Kishida Chemical = Kishida, Dojindo = 同仁化学, Toyobo, Nippon Gene
  Hayashi Pure Chemical, Yoneyama Yakuhin, Showa Chemical, Katayama Chemical, Kokusan Chemical
  Kojundo Chemical, Eiken Chemical, Nissui, Kyoritsu, Sysmex, Fujirebio, Sekisui, Tosoh, Horiba
  Daejung, Samchun, Duksan, Bioneer, Welgene, iNtRON Biotechnology, Seegene, SD Biosensor, Boditech
  GeneAll, Enzynomics, Geneaid, Favorgen, GeneTex, Abnova, SMOBIO`;

const ASIA_PACIFIC_AND_AFRICA = `
  RCI Labscan = Labscan, QReC, KemAus, Ajax Finechem = Ajax Chemicals, Chem-Supply, HmbG Chemicals
  R&M Chemicals, Systerm, Bendosen, Friendemann Schmidt, Smart-Lab, Vivantis, Duc Giang, Cemaco
  Saarchem, Associated Chemical Enterprises, Minema, Glassworld, El Nasr = ADWIC, Piochem, Tekkim
  Isolab, Dr. Mojallali, Biological Industries, Spectrum Diagnostics, Atlas Medical`;

const EUROPE = `
  Fluorochem, Apollo Scientific, abcr, Maybridge, Lancaster Synthesis, Biosynth, Carbosynth, Enamine
  Fisons, May & Baker, Hopkin & Williams, Koch-Light, Griffin & George, Philip Harris, Timstar, Romil
  Rathburn, ReAgent Chemical Services, APC Pure, Glentham Life Sciences, Melford, Formedium, Reagecon
  Johnson Matthey, Goodfellow, Th. Geyer = Chemsolute, Bernd Kraft, Grüssing, neoFroxx, neoLab, SERVA
  Ferak, Iris Biotech, Bachem, Novabiochem, Deutero, Eurisotop, Biosolve, Chem-Lab, Janssen Chimica
  Boehringer Mannheim, Biochem Chemopharma, Rhône-Poulenc, Labbox = Labkem, Probus, Guinama, Quimipur
  Montplet & Esteban, Titolchimica, POCH, Chempur, Stanlab, Eurochem, Warchem, Lach-Ner, Lachema
  Penta Chemicals = Penta, Centralchem, Mikrochem, Reanal, Molar Chemicals, Kemika, Gram-Mol, Centrohem
  Zorka Pharma, Alkaloid Skopje, Chimreactiv, Valerus, Реахим, Вектон, Ленреактив, Химмед, BASF
  Evonik, Solvay, Brenntag, Fagron, Caelo, Metrohm, Mettler Toledo, Sartorius, Eppendorf`;

const AMERICAS = `
  Avantor, Amresco, EM Science, Calbiochem, Eastman Kodak, Matheson Coleman & Bell, Baker & Adamson
  Oakwood Chemical, Matrix Scientific, AK Scientific, Ambeed, Chem-Impex, Gelest, GFS Chemicals
  Ricca Chemical = Ricca, LabChem, Pharmco, Decon Labs = Koptec, Tedia, Flinn Scientific = Flinn
  Carolina Biological Supply, Ward's Science, Aldon, Home Science Tools, Lab Alley, Consolidated Chemical
  Polysciences, Electron Microscopy Sciences, Ted Pella, Pfaltz & Bauer, Frontier Scientific
  Toronto Research Chemicals, Caledon, Anachemia, ACP Chemicals, BioShop, Bio Basic, SiliCycle
  Labsynth = Synth, Vetec, Dinâmica = Dinâmica Química, Neon = Neon Comercial, Êxodo Científica = Êxodo
  Química Moderna, Anidrol, Isofar, Cromoline, Proquímios, Impex, Ecibra, Quimis, Alphatec, Reagen
  Labtest, Bioclin, Laborclin, Newprov, Kasvi, Gold Analisa, Wama Diagnóstica, Cicarelli, Biopack
  Anedra, Sintorgan, Dorwil, Wiener lab, Britania, Fermont = Productos Químicos Monterrey
  Reactivos Meyer = Meyer, Hycel, Golden Bell, Jalmek, Karal, Dibico, Bioxon, MCD Lab, Winkler`;

/** Chemical and general laboratory suppliers, by where they are at home. */
export const REGIONAL_MAKERS = [
  SOUTH_ASIA,
  EAST_ASIA,
  ASIA_PACIFIC_AND_AFRICA,
  EUROPE,
  AMERICAS,
].flatMap(named);
