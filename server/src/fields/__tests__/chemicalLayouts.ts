// Invented values. Each entry is a kind of label, its print, and "name|maker|catalog|lot|expiry|size".
export const CHEMICAL_LAYOUTS = [
  [
    'a bottle with a table of impurities',
    `
    !VEDANT
    ~Laboratory Reagents & Fine Chemicals
    ^CUPRIC SULPHATE
    ^PENTAHYDRATE
    Extra Pure
    CuSO4.5H2O  M.W. 249.68
    ~Maximum limits of impurities
    ~Chloride (Cl)  0.005%
    ~Iron (Fe)  0.08%
    Product No.  : C40317
    Batch No.    : V/0923/118
    Mfg. Date    : SEP-2023
    Exp. Date    : AUG-2028
    ^500 gm
    ~Vedant Chem Pvt. Ltd., Plot No. 114, MIDC, Tarapur 401506`,
    'CUPRIC SULPHATE PENTAHYDRATE|Vedant Chem|C40317|V/0923/118|AUG-2028|500 g',
  ],
  [
    'a Brazilian bottle',
    `
    !Aurora
    ^ÁCIDO CLORÍDRICO 37% P.A.
    HCl  PM: 36,46
    Cód.: A1028.01.BJ  Conteúdo: 1000 mL
    Lote: 204817
    Fab.: 03/2022  Val.: 03/2026
    ~Aurora Química Ltda. CNPJ 51.462.000/0001-52
    ~Resp. Téc. CRQ 04212345`,
    'ÁCIDO CLORÍDRICO 37%|Aurora Química|A1028.01.BJ|204817|03/2026|1000 mL',
  ],
  [
    'a Spanish bottle in several languages',
    `
    ^PanReac AppliChem
    131648.1211  1000 g
    ^Sodium Carbonate anhydrous
    (Reag. Ph. Eur.) for analysis, ACS
    Sodio Carbonato anhidro
    Sodium Carbonate anhydre
    ~Na2CO3  M.= 105,99
    LOT  0001748203
    Min. Val.  06/2027`,
    'Sodium Carbonate anhydrous|PanReac AppliChem|131648.1211|0001748203|06/2027|1000 g',
  ],
  [
    'a Chinese bottle',
    `
    ~GB/T 678-2002
    分析纯 AR  500mL
    !无水乙醇
    ^Ethanol absolute
    C2H5OH  分子量:46.07
    批号:20230412
    天津市海河化学试剂有限公司`,
    'Ethanol absolute|天津市海河化学试剂有限公司||20230412||500 mL',
  ],
  [
    'a Japanese bottle',
    `
    ^Wako
    164-03417  500g
    試薬特級
    ^Potassium Bromide
    ^臭化カリウム
    KBr=119.00
    LOT  SKQ4826
    ~FUJIFILM Wako Pure Chemical Corporation`,
    'Potassium Bromide|Wako|164-03417|SKQ4826||500 g',
  ],
  [
    'an old German bottle',
    `
    Art. 4871  250 g
    ^pro analysi
    ^Kaliumdihydrogen-
    ^phosphat
    krist. zur Analyse
    ^MERCK
    ~E. Merck, Darmstadt`,
    'Kaliumdihydrogenphosphat|Merck|4871|||250 g',
  ],
  [
    'an old American bottle',
    `
    ^Aldrich
    24,817-3  25 g  Lot 07314KR
    ^4-Bromo-2-nitroaniline, 97%
    ~F.W. 217.03  m.p. 110-113°  IRRITANT
    ~Aldrich Chemical Company, Inc. Milwaukee, WI 53233`,
    '4-Bromo-2-nitroaniline|Sigma-Aldrich|24,817-3|07314KR||25 g',
  ],
  [
    'a building block with a long name',
    `
    ^Quarry Labs
    Cat#: QL-88213  Lot#: B52877
    ^tert-Butyl 4-(4-aminophenyl)-
    ^piperazine-1-carboxylate
    CAS: 170911-92-9  Purity: 98%
    Size: 5g
    ~www.quarrylabs.com`,
    'tert-Butyl 4-(4-aminophenyl)-piperazine-1-carboxylate|Quarry Labs|QL-88213|B52877||5 g',
  ],
  [
    'a buffer for a pH meter',
    `
    !pH 7.01
    ^Buffer Solution
    ^HI7007
    ±0.01 pH @ 25°C/77°F
    LOT: 6284  EXP.: 04/2027  VOL.: 500 mL
    ^HANNA
    instruments`,
    'pH 7.01 Buffer Solution|Hanna Instruments|HI7007|6284|04/2027|500 mL',
  ],
  [
    'a volumetric solution with its values under a row of captions',
    `
    ^Hydrochloric acid 0.1 N
    volumetric solution
    Art. No.     Batch        Expiry
    HX-2210      7731904      31.01.2027
    1 l
    ~Lindner Laborchemie GmbH, 47167 Duisburg`,
    'Hydrochloric acid 0.1 N|Lindner Laborchemie|HX-2210|7731904|31.01.2027|1 L',
  ],
  [
    'a drum label written as a form',
    `
    Product Name  : Citric Acid Monohydrate
    Grade         : IP
    B. No.        : CAM-2291
    Date of Mfg.  : 14/02/2024
    Date of Exp.  : 13/02/2027
    Gross Wt.     : 26.5 kg
    Net Wt.       : 25 kg
    Mfd. by       : Narmada Acids`,
    'Citric Acid Monohydrate|Narmada Acids||CAM-2291|13/02/2027|25 kg',
  ],
  [
    'a seller’s photo with a logo at the foot',
    `
    ^Methyl Orange Indicator Solution 125 ml
    M58240

    ~For laboratory use only

    ^Chemora®`,
    'Methyl Orange Indicator Solution|Chemora|M58240|||125 mL',
  ],
  [
    'a solvent with its code before its name',
    `
    ^J.T.Baker
    4 L  9254-03
    ^Dichloromethane
    BAKER ANALYZED A.C.S. Reagent
    Batch No: 0000248113
    Manufactured Date: 2021/03/09
    Retest Date: 2026/03/08`,
    'Dichloromethane|J.T.Baker|9254-03|0000248113||4 L',
  ],
];
