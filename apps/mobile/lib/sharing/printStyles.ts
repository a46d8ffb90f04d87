import type { Tone } from '@platetale/shared';

import { colors } from '../theme';

/** The app's tones, darkened for white paper. */
export const PRINT_TONES: Record<Tone, string> = {
  good: '#0B7355',
  caution: '#9C4F00',
  bad: '#B3261E',
  neutral: '#566176',
};

const toneRules = Object.entries(PRINT_TONES).map(([tone, color]) => `.${tone} { color: ${color}; }`);

export const PRINT_STYLESHEET = `
  @page { size: A4; margin: 14mm; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { background: #fff; color: #111827; font: 12px/1.45 -apple-system, Roboto, Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
  h1 { font-size: 22px; margin-top: 8px; }
  h2 { font-size: 15px; margin: 18px 0 6px; break-after: avoid; }
  h3 { font-size: 12.5px; }
  ul { padding-left: 16px; }
  svg { width: 100%; height: auto; font-size: 10px; }
  footer { margin-top: 18px; font-size: 10.5px; }
  .plate { display: inline-block; padding: 2px 12px; border-radius: 6px; background: ${colors.accent}; font-size: 24px; font-weight: 700; letter-spacing: 1px; }
  .spread { display: flex; justify-content: space-between; gap: 12px; }
  .columns { display: flex; gap: 12px; margin-top: 10px; }
  .columns > * { flex: 1; }
  .card { padding: 10px 12px; border: 1px solid #D5DAE3; border-radius: 8px; }
  .facts { display: grid; grid-template-columns: 1fr 1fr; column-gap: 28px; }
  .row { padding: 5px 0; border-top: 1px solid #E4E8EF; }
  .row, .card, .unbroken, footer { break-inside: avoid; }
  ${toneRules.join('\n')}
`;
