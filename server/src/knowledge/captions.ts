import { phrases } from './lists';

/** Each stem alone, and followed by each way of writing "number". */
const numbered = (stems: string) => phrases(stems).flatMap((stem) => [stem, ...onlyNumbered(stem)]);
const onlyNumbered = (stems: string) =>
  phrases(stems).flatMap((stem) =>
    ['No', 'Nr', 'Num', 'Number', 'Nummer'].map((word) => `${stem} ${word}`),
  );
const dated = (stems: string) => phrases(stems).flatMap((stem) => [stem, ...onlyDated(stem)]);
const onlyDated = (stems: string) =>
  phrases(stems).flatMap((stem) => [`${stem} date`, `${stem} dt`, `${stem} on`, `date of ${stem}`]);

/**
 * What labels print beside their values. Case, accents, spaces and punctuation do not matter,
 * and the longest caption wins, so "Label PN" is never taken for "PN".
 */
export const CAPTIONS = {
  lot: [
    ...numbered('Lot, Batch, Charge, Chargen, Lote, Lotto, Parti, Partij, Kit lot, Control'),
    ...onlyNumbered('Bat, Seri'),
    ...phrases(`
      Lot code, Batch code, Lot ID, Batch ID, B.No, BN, L/N, L.No, Ch.-B., Ch.-Nr., Chargenbezeichnung, Los-Nr., N° de lot, No de lot
      Numéro de lot, No de lote, Número de lote, Partida, Partita, Nr serii, Numer serii, Seria
      Nr partii, Numer partii, Šarže, Číslo šarže, Sarzs, Erä, Số lô, Партия, Серия, 批号, 批號
      批次, 生产批号, 产品批号, 批次号, ロット, ロット番号, 製造番号, 제조번호`),
  ],
  catalog: [
    ...numbered('Cat, Catalog, Catalogue, REF, Prod, Item, Art, Article, Artikel, Reorder, SKU'),
    ...onlyNumbered('Product, Part, Order, Stock, Mat, Material, Best, Bestell, Kat, Katalog'),
    ...onlyNumbered('Produkt, Code, List, Pdt, Reference'),
    ...phrases(`
      Product code, Prod. code, Item code, Cat. code, Order code, Material code, Product ID
      P/N, Code, Cod, Código, Codice, Référence, Referencia, Catálogo, No de catálogo, No cat
      Code produit, Code article, Artículo, Nr kat, Numer katalogowy, Ürün kodu, Артикул, Кат. №
      货号, 貨號, 产品编号, 产品货号, 商品编号, 目录号, 编号, 国药编码, 品番, 製品番号, コード, 제품번호`),
  ],
  /** Words that head a catalog number on some labels and something else on others. */
  perhapsCatalog: phrases('Product, Produit, Producto, Material, Sr. No, S. No, No, Nr, Model'),
  expiry: [
    ...dated('Exp, Expiry, Expiration, Expire, Expires, Expired, Use by, Best before, Validity'),
    ...phrases(`
      Use before, Best by, Best before end, BBE, BBD, Shelf life, Min. shelf life
      Minimum shelf life, Guaranteed until, Valid until, Valid till, Valid up to, Valid thru
      Use until, Good until, Stable until, Do not use after, Verw. bis, Verwendbar bis, MHD
      Haltbar bis, Mindestens haltbar bis, Haltbarkeit, Verfall, Verfalldatum, Verfallsdatum
      Validité, Date de validité, Valable jusqu'au, Utiliser avant, Date limite d'utilisation
      Péremption, Date de péremption, Date d'expiration, À utiliser avant, DLU, DLUO, CAD
      Caducidad, Fecha de caducidad, Vence, Venc, Vto, Vencimiento, Fecha de vencimiento, Val
      Validade, Válido até, Válido hasta, Vencimento, Scad, Scadenza, Houdbaar tot, THT
      Data ważności, Termin ważności, Ważne do, Exspirace, SKT, Son kullanma tarihi, HSD
      Годен до, Срок годности, 有效期, 有效期至, 有效日期, 失效日期, 失效期, 保质期, 保質期, 到期日
      使用期限, 有効期限, 유효기간, 사용기한`),
  ],
  size: phrases(`
    Net, Net wt, Net weight, Net content, Net contents, Net qty, Net quantity, Net vol, Net volume
    Qty, Quantity, Size, Pack, Pack size, Packing, Pkg, Unit size, Volume, Vol, Amount, Content
    Contents, Inhalt, Menge, Netto, Contenu, Poids net, Quantité, Contenido, Cont. neto, Peso neto
    Cantidad, Presentación, Conteúdo, Peso líquido, Contenuto, Масса нетто, 规格, 净含量, 净重
    包装, 容量, 内容量`),
  name: phrases(`
    Product name, Chemical name, Item name, Material name, Name of product, Name, Nombre, Nome
    Produktname, Bezeichnung, Désignation, 品名, 名称, 产品名称, 製品名`),
  maker: phrases(`
    Manufactured by, Manufacturer, Manufactured for, Mfg. by, Mfd. by, Mfr, Made by, Produced by
    Manufactured and marketed by, Marketed by, Mktd. by, Packed by, Supplied by, Hersteller
    Hergestellt von, Fabriqué par, Fabricant, Fabricado por, Fabricante, Elaborado por
    Produzido por, Prodotto da, Producent, Производитель, 生产商, 生产企业, 生产厂家, 製造元`),
  retest: [
    ...dated('Retest, Recommended retest, Reassay, Reanalysis, Re-evaluation'),
    ...phrases(
      'Retest by, Next retest, Reanálisis, Nachtest, Recontrôle, 复检日期, 复验期, 复测日期',
    ),
  ],
  made: [
    ...dated('Mfg, Mfd, Manuf, Manufacture, Manufactured, Prepared, Produced'),
    ...onlyDated('Manufacturing, Production, Prod, Prep, Preparation, Mfr'),
    ...phrases(`
      DOM, Made on, Fab, Fabr, Fabricação, Fabricación, Fecha de fabricación, Date de fabrication
      Elab, Herstelldatum, Herstellungsdatum, Hergestellt am, Data di produzione, Data produkcji
      Üretim tarihi, NSX, Дата изготовления, 生产日期, 製造日期, 制造日期, 製造日, 製造年月日, 제조일자`),
  ],
  otherDate: [
    ...dated('Opened, Received, Packed, Assayed, Released, Issued, Printed, Tested, Revised'),
    ...onlyDated('Packing, Pack, Pkg, Packaging, Assay, Release, QC, Test, Analysis, Issue, Fill'),
    ...onlyDated('Opening, Open, Receipt, Revision, Ship, Certification'),
    ...phrases(`
      Date opened, Date received, Rec'd, Rcvd, Pkd, Rev, Ouverture, Ouvert le, Réception, Reçu le
      Livraison, Geöffnet, Eingang, Abgefüllt, Apertura, Abierto, Recibido, Aberto em, 开封日期`),
  ],
  /** The bulk batch that a lot was filled from. */
  source: phrases('Source, Source batch, Bulk lot, Filling code'),
  /** The maker's other codes for the package. */
  batchCode: [
    ...onlyNumbered('Trace, Serial'),
    ...phrases('PCode, S/N, Label PN, Label part number, Seriennummer, 序列号'),
  ],
  /** What heads a number that is none of ours, and headings that hold a caption's word. */
  decoy: [
    ...numbered('CAS, EC, EG, CE, EINECS, UN, ONU, MDL, C.I., Index, HS, HSN, GTIN, EAN, UDI, NDC'),
    ...numbered('Tel, Phone, Fax, MSDS, SDS, RTECS, Clone, Patent, Lic, Mfg. lic, License, Reg'),
    ...onlyNumbered('Plot, Survey, Gat, Shop, Unit, Ph, Mob, GST, PO'),
    ...phrases(`
      CAS RN, ISO, DIN, ASTM, REACH, MW, FW, Mol. wt, Molecular weight, Formula, P.O. Box, Box
      Room, Suite, CEP, CNPJ, CRQ, GB/T, HG/T, TCVN, JIS, NBR, MRP, Price, Quality control
      Positive control, Negative control, Storage code, ГОСТ, Version, Telephone, Emergency, pH, Lot analysis
      Actual lot analysis, Batch analysis, Lot specific, Batch values, Analysis of lot, HS code, HSN code
      Zip code, Pin code, Postal code, Bar code, QR code, Gross, Gross wt, Gross weight, Tare, Tare wt
       电话, 传真, 邮编, 分子量, 分子式, 执行标准`),
  ],
} satisfies Record<string, string[]>;

export type CaptionKind = keyof typeof CAPTIONS;

/** Captions so common that a word one letter away, in a caption's place, is taken for them. */
export const COMMONEST_CAPTIONS: [string, CaptionKind][] = [
  ['Lot', 'lot'],
  ['Batch', 'lot'],
  ['REF', 'catalog'],
  ['Cat', 'catalog'],
  ['Art', 'catalog'],
  ['Prod', 'catalog'],
  ['Exp', 'expiry'],
  ['Mfg', 'made'],
  ['Qty', 'size'],
  ['PCode', 'batchCode'],
];

export const GS1_CAPTIONS: [RegExp, CaptionKind][] = [
  [/\(10\)(?= ?\w*\d)/g, 'lot'],
  [/\(240\)/g, 'catalog'],
  [/\((?:01|11|17|21)\)/g, 'decoy'],
];
