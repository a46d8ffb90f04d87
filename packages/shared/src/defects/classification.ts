import { COMPONENTS, FALLBACK_COMPONENTS, type Component, type DefectSystem } from './components';

const CORROSION = /\b(?:cor{1,2}[oi](?:d|si)|rust|rot(?:ten)?\b)/;
const LOAD_BEARING_AREA = /prescribed area|sub ?frame|within 30 ?cm|body mounting/;
const UNSPECIFIC_BODY = /\b(?:body|bodywork|frame)\b/;

/** Remarks about the inspection, such as a fitted child seat, which say nothing of the vehicle's condition. */
const INSPECTION_REMARK =
  /(?:child seat|covers?|trays?|guards?)\b.{0,20}(?:fitted|obscur)|items? removed|no access|covid|undersealed|not detected|undetected/;

/** The first match tells two faults of one component apart, such as a worn tyre and a cut one. */
const FAULT_PATTERNS = [
  CORROSION,
  /dust cover/,
  /ball ?joint/,
  /bush/,
  /\baim\b/,
  /leak|mist/,
  /bind/,
  /efficiency/,
  /fluctuat/,
  /imbalance/,
  /damage|crack|perish|\bcut\b|bulge|tear/,
  /worn|wear|tread|thick|play|cords/,
];

export interface DefectClass {
  system: DefectSystem;
  /** Absent when the text names no known component. */
  component?: string;
  /** Equal for two texts that describe the same fault of the same component, wherever it is on the vehicle. */
  faultKey: string;
  side?: string;
  axle?: string;
  isCorrosion: boolean;
  isInspectionRemark: boolean;
}

/** Builds a matcher that finds the first-named of `components` in one pass over a text. */
function createComponentMatcher(components: Component[]): (text: string) => Component | undefined {
  const combinedPattern = new RegExp(
    `\\b(?:${components.map(({ pattern }) => `(${pattern.source})`).join('|')})`,
  );
  return (text) => {
    const match = combinedPattern.exec(text);
    return match ? components[match.indexOf(match[0], 1) - 1] : undefined;
  };
}

const matchComponent = createComponentMatcher(COMPONENTS);
const matchFallbackComponent = createComponentMatcher(FALLBACK_COMPONENTS);

function findComponent(text: string, isCorrosion: boolean): Pick<Component, 'system' | 'name'> | undefined {
  const component = matchComponent(text) ?? matchFallbackComponent(text);
  // The standard wording names the mounted part first, but a pipe or an exhaust only passes the structure.
  const passesStructure = component?.system === 'exhaust' || /\b(?:pipe|hose|cable|line)/.test(text);
  if (text.includes('prescribed area') || (isCorrosion && !passesStructure && LOAD_BEARING_AREA.test(text))) {
    return { system: 'structure', name: /sub ?frame/.test(text) ? 'sub-frame' : 'mounting area' };
  }
  if (component) return component;
  return isCorrosion && UNSPECIFIC_BODY.test(text)
    ? { system: 'structure', name: 'body structure' }
    : undefined;
}

/** Classifies by wording alone: testers' notes have no manual reference, and the numbering changed in 2018. */
export function classifyDefect(defectText: string): DefectClass {
  const text = defectText.toLowerCase().replace(/[\s-]+/g, ' ');
  const isCorrosion = CORROSION.test(text);
  const component = findComponent(text, isCorrosion);
  return {
    system: component?.system ?? 'other',
    component: component?.name,
    faultKey: component
      ? `${component.name}:${FAULT_PATTERNS.findIndex((pattern) => pattern.test(text))}`
      : text.trim(),
    side: /\b(near|off) ?side/.exec(text)?.[1],
    axle: /\b(front|rear)\b/.exec(text)?.[1],
    isCorrosion,
    isInspectionRemark: !isCorrosion && INSPECTION_REMARK.test(text),
  };
}

/** Returns the vehicle system that a defect's `text` is about. */
export function defectSystem(text: string): DefectSystem {
  return classifyDefect(text).system;
}
