import { words } from '../lists';

/** The parts that systematic names are built from. */
export const STEMS = words(`
  acet acid acryl adamant adip aden alanin aldehyd alk allyl amid amin ammon amyl anhydr anil anis anthr
  arab argin ars ascorb aspart azid azin azo azol barbit benz bis bor brom but butyl butyr camph capr
  carb carbox cet chlor chol chrom cinnam cis citr coumar cres croton cyan cycl cyst cyt dec deca dehydr
  deoxy dextr dodec eicos epi epoxy erythr estr eth ethyl ferr flav fluor form fruct fum fur galact gluc
  glut glyc guan hemi hept hex hydr hydraz hydrox hypo imid imin indan indol iod iso ket lact laur leuc
  lin lys mal malon mangan mann mercapt meso meta meth methyl molybd mono morph mycin cillin myrist
  naphth neo nicotin nitr nitril non nor nucle oct ole ortho oxal oxid oxim oxo oxy palmit para pent
  pept per phen phenyl phosph phthal picol piper pival poly porph prop propi propyl prote pur pyr pyrid
  pyrim pyrrol quin rib sacchar salicyl sebac sec selen sil sorb spiro stann stear ster styr succin sulf
  sulph tartr tere tert tetr thi thym tol tolu tos trans tri tris trityl tungst undec ure val valer
  vanad vinyl xanth xyl zol`);

/** Endings and links, which count only beside a stem. */
export const AFFIXES = words(`
   a e i o os al an ane ar ase at ate az di en ene ic id ide il in ine it ite ium oic ol ole on one ose ous ox
  oyl yl yne`);

/** Endings that mark an unlisted word as a substance. */
export const SUBSTANCE_ENDINGS = words(`
  ase ose ide ate ite ine ene ane one ole ol yl ium mycin cillin azole tinib mab arin erin icin idin
  onin ulin profen statin pril sartan azepam oxacin formin`);

/** Words of names in other languages. Where a label has it, the English name is preferred. */
export const FOREIGN_WORDS = words(`
  acide acido  saure zuur kwas natrium kalium sodio sodu potasio potassio potasu calcio magnesio
  amonio ammonio bario litio aluminio hierro ferro fer eisen cobre cuivre kupfer rame plata prata argent
  silber plomo chumbo plomb blei zinco zink cloruro cloreto chlorure chlorek sulfato solfato siarczan
  nitrato nitrito fosfato carbonato bicarbonato acetato citrato oxalato cromato dicromato permanganato
  tiosulfato hidroxido hydroxyde idrossido wodorotlenek oxido oxyde ossido peroxido yoduro ioduro iodeto
  iodure jodid bromuro brometo bromure sulfure fluorure alcool etanol metanol etilico metilico
  isopropilico acetona cloroformo cloroformio eter glicerina glucosa glicose sacarosa sacarose almidon
  amido clorhidrico cloridrico chlorhydrique sulfurico sulfurique nitrico nitrique acetico acetique
  fosforico phosphorique borico borique citrico citrique ascorbico ascorbique oxalico salzsaure
  schwefelsaure salpetersaure essigsaure solucion solucao soluzione losung tampon tampao puffer agua eau
  wasser azul bleu blau rojo rouge rot vermelho verde vert naranja metileno metilo fenolftaleina fenol
  anidro anhidro anhydre wasserfrei hidratado reactivo reactif reagente caldo bouillon gelose
  axit asam asit liqueur noir jaune soude potasse chaux amidon soufre iode mercure etain baryum
  ammoniaque methyle ethyle ethylique methylique peroxyde cyanure huile sel charbon saccharose uree
  indicateur etalon milieu azufre enxofre yodo iodo mercurio niquel cobalto manganeso amarillo negro
  indicador patron padrao lauge salz indikator`);

/** Characters that mark a Chinese or Japanese line as the name of a substance. */
export const SUBSTANCE_CHARACTERS =
  '酸钠钾钙镁铁铜锌铝钡铵银铅锂锰钴镍氯溴碘氟硫磷硝氢氧醇酮醛醚酯胺苯烷烯酚腈糖酶液盐塩素脂';
