import { words } from './lists';

/** Legal forms, which end a company's name. Dots and case do not matter. */
export const LEGAL_FORMS = words(`
  Inc Incorporated Ltd Limited LLC LLP PLC Corp Corporation Co Company Pvt Private Pty Pte GmbH mbH
  KGaA KG OHG AG SA SAS SARL SRL SpA SL SLU SAU BV NV BVBA AB AS ApS Oy Ltda EIRELI Sdn Bhd sro Kft
  doo OOO JSC`);

/** Words for a line of business, which are part of a company's name. */
export const TRADE_WORDS = words(`
  Chemicals Chemical Chem Chemie Chemika Chimie Chimica Química Químicos Kimya Kimia Finechem Labs Lab
  Laboratories Laboratoires Laboratorios Scientific Científica Sciences Science Biosciences Bioscience
  Lifesciences Biotech Biotec Biotechnology Biotechnologies Biologicals Biochemicals Biochem Biomedicals
  Biomedical Biosystems Diagnostics Diagnóstica Pharma Pharmaceuticals Healthcare Technologies
  Industries Enterprises Instruments Genomics Organics Specialities Traders Technology Industry
  International Group Laborchemie Supplies Therapeutics Medical Reactivos`);

/** Words that begin a company's name, mostly in the Romance languages. */
export const LEADING_WORDS = words(`
  Laboratoire Laboratoires Laboratorio Laboratorios Laboratori Laboratorium Química Reactivos Productos
  Produtos Produits Industrias Établissements Société Grupo Groupe Institut Instituto Distribuidora`);

/** What ends a company's name in Chinese and Japanese. */
export const EAST_ASIAN_FORMS = words('有限公司 有限责任公司 株式会社 试剂厂 化工厂');

/** Domains of mail services, shops and picture libraries, which name no maker. */
export const PUBLIC_DOMAINS = words(`
  gmail yahoo hotmail outlook rediffmail vsnl indiamart tradeindia alibaba aliexpress amazon ebay
  facebook shutterstock alamy dreamstime`);
