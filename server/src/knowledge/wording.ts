import { phrases } from './lists';

/** Wording that is on a label but is no part of the product's name. */
export const WORDING = {
  /** Grades and product lines, often the largest print of all. */
  grade: phrases(`
    ACS, ACS reagent, ACS grade, Certified ACS, Certified, AR, AR grade, LR, LR grade, GR, CP, EP, BP
    USP, IP, NF, JP, FCC, DAB, PA, PRS, QP, RPE, Ph. Eur., Reag, Reag. Ph. Eur., Reag. ISO, HPLC
    HPLC grade, LC-MS, Gradient grade, Analytical reagent, Analytical reagents, Analytical grade
    Analytical reagent grade, Analytical, Laboratory reagent, Laboratory reagents, Lab reagent
    Laboratory chemicals, Laboratory grade, Lab grade, Reagents & fine chemicals, Reagent grade, Guaranteed reagent
    General purpose reagent, Technical, Technical grade, Tech grade, Food grade, Pharma grade
    Special grade, Extra pure, Extrapure, Pure, Purified, Ultra pure, High purity, Puriss, Purum, Pract
    For analysis, For synthesis, For HPLC, For microscopy, For microbiology, For bacteriology
    For biochemistry, For molecular biology, Molecular biology grade, For chromatography
    For liquid chromatography, For spectroscopy, For electrophoresis, For cell culture, Biotechnology grade
    Cell culture tested, Suitable for, Meets, Pro analysi, Zur Analyse, Zur Synthese, Reinst, Rein
    Pour analyse, Pour analyses, Pour synthèse, Purifié, Para análisis, Para análise, Para síntesis
    Per analisi, Puro, Purísimo, Reactivo analítico, Grado reactivo, Reagente analítico, Cz.d.a.
    Trace metals basis, Metals basis, BioReagent, BioXtra, BioUltra, ReagentPlus, SigmaUltra, Vetec
    EMSURE, EMPARTA, EMPLURA, EMPROVE, LiChrosolv, Suprapur, Uvasol, Titripur, Certipur, MQuant
    AnalaR, NORMAPUR, RECTAPUR, GPR, HiPerSolv, CHROMANORM, TITRINORM, AVS, CHROMASOLV, ROTIPURAN
    ROTISOLV, PUFFERAN, CELLPURE, Baker Analyzed, Baker Analyzed Reagent, Optima, ExcelaR, SQ, ExpertQ
    EssentQ, Pharmpur, UNIVAR, UNILAB, OmniPur, OmniSolv, Hi-AR, Hi-LR, PermaChem, PermaChem Reagents
    BioChemica, 分析纯, 化学纯, 优级纯, 色谱纯, 化学试剂, 試薬特級, 特級, 一級, 試薬, 試験研究用, ЧДА, ХЧ`),
  /** Hazard statements, directions and small print: a line that holds one is not a name. */
  boilerplate: phrases(`
    Danger, Warning, Caution, Attention, Poison, Gefahr, Achtung, Peligro, Atención, Perigo, Pericolo
    Attenzione, Harmful, Toxic, Fatal, Flammable, Corrosive, Irritant, Oxidizer, Hazard, Hazardous
    Causes, May cause, If swallowed, If inhaled, In eyes, On skin, Irritation, Wear, Gloves, Avoid
    Keep, Rinse, Dispose, Precautionary, First aid, Safety, Nocif, Nocivo, Provoque, Provoca
    Verursacht, Verschlucken, Giftig, Tóxico, Toxique, Inflamable, GHS, Symbol, Store, Storage, Stored
    Stockage, Lagerung, Lagern, Conserver, Conservar, Almacenar, Protect from, Sunlight, Sonnenlicht
    Nicht, Do not, Not for, Use only, For research, Research use, Laboratory use, In vitro, For use, Only
    Made in, Product of, Hecho en, Country of origin, Contains, Contient, Contiene, Enthält, Directions
    Instructions, Ingredients, Composition, Suspend, Dissolve, Autoclave, Shake well, Specification
    Specifications, Maximum limits, Impurities, Heavy metals, Insoluble, Residue, Loss on drying
    Appearance, Description, Solubility, Density, Melting point, Boiling point, Flash point, Hygroscopic
    Sensitive, When packed, Certified company, QC passed, Trademark, Registered, Visit, Information
    See, Read, Please, Customer, E-mail, Website, Street, Road, Avenue, Drive, Strasse, Estate, Floor
    Rue, Cedex, Calle, Avenida, Rua, Industrial area, Industriezone, QC pass, Pass, Passed, Approved, Manual, Brand
    Filtered, Date, Operator, Opérateur, Signature, Initials, Method, 危险, 警告, 注意, 地址, 储存, 保存`),
} satisfies Record<string, string[]>;

export type WordingKind = keyof typeof WORDING;
