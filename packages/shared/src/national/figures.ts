import type { ExternalLink, Vehicle } from '../model';
import figures from './carControl2025.json';

export interface OdometerQuartiles {
  lowerQuartile: number;
  median: number;
  upperQuartile: number;
}

interface ModelFigures {
  make: string;
  model: string;
  failPercentByYear: Partial<Record<string, number>>;
}

export const NATIONAL_FIGURES_CREDIT: ExternalLink = {
  label: 'Car Control (carcontrol.uk)',
  url: 'https://carcontrol.uk/research/mot-failure-rates-2025',
};

export const ODOMETER_MILES_BY_AGE: Partial<Record<string, OdometerQuartiles>> = figures.odometerMilesByAge;
export const ALL_CARS_FAIL_PERCENT_BY_YEAR: Partial<Record<string, number>> =
  figures.allCarsFailPercentByYear;

/** The figures group models by their first word. DVSA also writes a C-Class as "C" and a 3 Series as "320D". */
function getModelKey(make: string, model: string): string {
  const [makeWord] = make.toUpperCase().split(/[\s-]/);
  const [modelWord = ''] = model
    .toUpperCase()
    .replace(/['!]|-CLASS/g, '')
    .split(' ');
  return `${makeWord} ${makeWord === 'BMW' ? modelWord.replace(/^3\d\d[DIE]?$/, '3') : modelWord}`;
}

const MODELS_BY_KEY = new Map<string, ModelFigures>(
  figures.models.map((entry) => [getModelKey(entry.make, entry.model), entry]),
);

export function findModelFigures({ make, model }: Vehicle): ModelFigures | undefined {
  return make && model ? MODELS_BY_KEY.get(getModelKey(make, model)) : undefined;
}
