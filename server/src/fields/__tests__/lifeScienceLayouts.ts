// Invented values, in the same form as the chemical layouts.
export const LIFE_SCIENCE_LAYOUTS = [
  [
    'a dehydrated medium',
    `
    ^OXOID
    ^CM0417
    ^VIOLET RED BILE
    ^GLUCOSE AGAR
    500g
    ~Typical formula (g/l): Yeast extract 3.0; Peptone 7.0
    ~Suspend 38.5g in 1 litre of distilled water.
    ~500g makes 13 litres
    LOT  2874410
    2027/05/31`,
    'VIOLET RED BILE GLUCOSE AGAR|Oxoid|CM0417|2874410|2027/05/31|500 g',
  ],
  [
    'a diagnostics kit whose symbols were not read',
    `
    ^Helvia Diagnostics
    ^CHOLESTEROL
    CHOD-PAP. Enzymatic colorimetric
    41021-C
    22870415
    2026-09
    IVD  2-8°C
    R 2 x 250 mL`,
    'CHOLESTEROL|Helvia Diagnostics|41021-C|22870415|2026-09|250 mL',
  ],
  [
    'an enzyme tube',
    `
    Thermo Scientific
    ^FastDigest XhoI
    #FD0917  400 µL
    Lot 00871243
    Expiry Date: 08.2026
    Store at -20°C`,
    'FastDigest XhoI|Thermo Scientific|FD0917|00871243|08.2026|400 µL',
  ],
  [
    'a flow antibody',
    `
    ^BioLegend
    APC anti-mouse CD8a
    Clone: 53-6.7
    Cat: 108831  100 µg
    Lot: B371254  0.2 mg/ml
    Exp: 2027-01-31`,
    'APC anti-mouse CD8a|BioLegend|108831|B371254|2027-01-31|100 µg',
  ],
  [
    'a kit box with a coined name',
    `
    ^RNeasy Plus Mini Kit (50)
    Cat. No. 74917
    Lot No. 169024871
    ~Store at room temperature (15-25°C)
    !QIAGEN
    Sample to Insight`,
    'RNeasy Plus Mini Kit (50)|QIAGEN|74917|169024871||',
  ],
  [
    'an electrophoresis reagent that begins with its strength',
    `
    ^30% Acrylamide/Bis
    ^Solution, 29:1
    Cat. #1610917
    500 ml
    Control 64218873
    !BIO-RAD`,
    '30% Acrylamide/Bis Solution, 29:1|Bio-Rad|1610917|64218873||500 mL',
  ],
  [
    'a serum bottle',
    `
    !celvia
    ^Fetal Bovine Serum
    Origin: South America
    Sterile filtered
    Cat-No: FBS-12A  Volume: 500 ml
    Lot No: CP21-4377  Exp.: 10/2026
    ~info@celvia.com`,
    'Fetal Bovine Serum|celvia|FBS-12A|CP21-4377|10/2026|500 mL',
  ],
  [
    'a tube whose name holds a caption’s word',
    `
    ^Cas9 Nuclease Control Pack
    M0917T  Lot: 10148862
    400 pmol  Exp: 6/27
    NEW ENGLAND
    ^BioLabs`,
    'Cas9 Nuclease Control Pack|New England Biolabs|M0917T|10148862|6/27|400 pmol',
  ],
  [
    'a master mix with part and lot numbers',
    `
    applied
    biosystems
    ^PowerTrack SYBR Green
    ^Master Mix
    P/N 4391873  L/N 2204518
    5 mL
    Exp. Date (YYYY-MM-DD)
    2026-11-30`,
    'PowerTrack SYBR Green Master Mix|Applied Biosystems|4391873|2204518|2026-11-30|5 mL',
  ],
  [
    'an inhibitor known by a code name',
    `
    MedChemExpress
    ^SB-431542
    Cat. No.: HY-10917
    Lot#: 114872  Size: 10 mg
    ~For research use only`,
    'SB-431542|MedChemExpress|HY-10917|114872||10 mg',
  ],
  [
    'a rapid test',
    `
    ^Dengue NS1 Antigen
    ^Rapid Test Cassette
    REF IDEN-402  25 Tests
    LOT DEN2308117
    2023-08  2025-07
    ~Hangzhou Qiantang Biotech Co., Ltd.`,
    'Dengue NS1 Antigen Rapid Test Cassette|Hangzhou Qiantang Biotech|IDEN-402|DEN2308117|2025-07|25 tests',
  ],
  [
    'a ladder whose name begins with a number',
    `
    ^1 kb Plus DNA Ladder
    G7541  Promega
    500µl  0000418273`,
    '1 kb Plus DNA Ladder|Promega|G7541|0000418273||500 µL',
  ],
];
