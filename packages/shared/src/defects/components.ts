export const SYSTEM_LABELS = {
  brakes: 'Brakes',
  tyres: 'Tyres',
  suspension: 'Suspension',
  steering: 'Steering',
  structure: 'Structure',
  exhaust: 'Exhaust',
  drivetrain: 'Drivetrain',
  safety: 'Belts/airbags',
  lights: 'Lights',
  visibility: 'Visibility',
  other: 'Other items',
} as const;

export type DefectSystem = keyof typeof SYSTEM_LABELS;

export interface Component {
  system: DefectSystem;
  name: string;
  /** Matched from the start of a word, against lower-case text with hyphens replaced by spaces. */
  pattern: RegExp;
}

/** The component named first in a text wins. Where two match at the same index, the earlier row wins. */
const COMPONENT_ROWS: [DefectSystem, string, RegExp][] = [
  ['lights', 'brake light', /(?:stop|brake) ?(?:lamp|light)/],
  ['lights', 'number plate light', /(?:registration|number|reg|no) ?plate (?:lamp|light|bulb)/],
  ['lights', 'headlamp', /head ?(?:lamp|light)|(?:dipped|main) beam/],
  ['lights', 'indicator', /(?:direction )?indicators?\b|repeater|hazard (?:warning|lamp|light|switch)/],
  ['lights', 'fog lamp', /fog/],
  [
    'lights',
    'lamp',
    /lamps?\b|lights?\b(?! (?:mist|corro|rust|surface|oil|play))|side ?light|bulb|reflector|drl\b/,
  ],

  ['brakes', 'brake pads', /(?:brake )?(?:pads?|linings?|shoes?)\b/],
  ['brakes', 'brake disc', /(?:brake )?(?:dis[ck]s?|drums?)\b/],
  ['brakes', 'brake pipe', /brake ?(?:pipe|line)/],
  ['brakes', 'brake hose', /brake hose|ferrule/],
  ['brakes', 'parking brake', /(?:parking|park|hand) ?brake/],
  ['brakes', 'ABS or stability control', /abs\b|anti ?lock|electronic (?:stability|braking)|esc\b|esp\b/],
  ['brakes', 'brake pedal', /brake pedal/],
  ['brakes', 'braking system', /brak(?:e|ing)|call?iper|(?:master|wheel) cylinder|servo|load sensing/],

  ['steering', 'track rod', /track ?rod|drag link|tie rod/],
  ['steering', 'power steering', /power (?:assisted )?steering/],
  ['steering', 'steering rack', /(?:steering )?rack\b/],
  ['steering', 'steering', /steering|handlebar|head ?(?:stock|bearing)/],

  ['suspension', 'wheel bearing', /wheel ?bearing/],
  ['suspension', 'anti-roll bar', /anti ?roll|drop ?link|arb\b/],
  ['suspension', 'spring', /(?:coil |leaf |road )?springs?\b/],
  ['suspension', 'shock absorber', /shock|damper/],
  ['suspension', 'strut', /ma?cpherson|struts?\b|top mount/],
  [
    'suspension',
    'suspension arm',
    /(?:suspension|trailing|radius|swinging|swing|control|lower|upper) ?arm|wishbone/,
  ],
  ['suspension', 'sub-frame bush', /sub ?frame (?:rubber |mounting )?(?:pin|bush)/],
  ['suspension', 'suspension', /suspension|swivel|king ?pin|torsion|tie bar|forks?\b|panhard/],

  ['tyres', 'tyre pressure monitor', /tpms|tyre pressure monitor/],
  ['tyres', 'tyre', /tyre|tyer|tires?\b|tread|valve stem|side ?wall/],
  ['structure', 'wheel arch', /wheel ?arch/],
  ['tyres', 'wheel', /(?:road ?)?wheels?\b|rims?\b|alloys?\b/],

  ['safety', 'seat belt', /seat ?belt|adult belt|pre ?tensioner/],
  ['safety', 'airbag', /air ?bag|supplementary restraint|srs\b/],

  ['visibility', 'wipers', /(?:windscreen )?wiper/],
  ['visibility', 'washers', /(?:windscreen |screen ?)?wash(?:er|\b)/],
  ['visibility', 'windscreen', /wind ?screen|screen\b|window|glass|driver'?s view|view (?:of|to) the/],
  ['visibility', 'mirror', /(?:door |wing )?mirror/],
  ['visibility', 'bonnet', /bonnet/],

  [
    'exhaust',
    'emissions',
    /emission|lambda|smoke|exhaust (?:carbon|hydrocarbon|lambda|emi)|carbon monoxide|hydrocarbon/,
  ],
  [
    'exhaust',
    'engine warning light',
    /engine (?:mil|management|warning|malfunction)|mil\b|eml\b|malfunction indicator/,
  ],
  ['exhaust', 'exhaust', /exhaust|silencer|back ?box|tail ?pipe|cataly|dpf\b|particulate|heat ?sh[ie]{2}ld/],

  [
    'drivetrain',
    'drive shaft',
    /(?:drive|prop|propeller|half) ?shaft|constant velocity|c\.?v\.? ?(?:joint|boot|gait)/,
  ],
  ['drivetrain', 'oil leak', /(?:engine )?oil leak/],
  ['other', 'covers', /(?:engine|sill|plastic) cover|under ?tray/],
  ['drivetrain', 'engine mounting', /(?:engine|gear ?box) mount/],
  [
    'drivetrain',
    'transmission',
    /transmission|gear ?box|clutch|flywheel|differential|(?:drive )?chain\b|sprocket/,
  ],

  ['structure', 'sub-frame', /sub ?frame/],
  ['structure', 'sill', /[sc]ills?\b/],
  [
    'structure',
    'body structure',
    /structur|chassis|floor|cross ?member|outrigger|under ?(?:side|body|neath)|pillar|inner wing/,
  ],

  ['other', 'number plate', /(?:registration|number|reg) ?plate/],
  ['other', 'fuel system', /fuel/],
  ['other', 'horn', /horn\b/],
  ['other', 'battery', /battery/],
  ['other', 'bumper', /bumper/],
  ['other', 'door', /doors?\b|tailgate|boot lid/],
  ['other', 'seat', /seats?\b/],
  ['other', 'towbar', /tow ?bar/],
];

/** Words that several systems share. They decide only when no row above matches. */
const FALLBACK_ROWS: [DefectSystem, string, RegExp][] = [
  ['suspension', 'suspension', /axle|bush|ball ?joint/],
  ['drivetrain', 'engine', /engine|coolant|oil\b/],
];

function toComponents(rows: [DefectSystem, string, RegExp][]): Component[] {
  return rows.map(([system, name, pattern]) => ({ system, name, pattern }));
}

export const COMPONENTS = toComponents(COMPONENT_ROWS);
export const FALLBACK_COMPONENTS = toComponents(FALLBACK_ROWS);
