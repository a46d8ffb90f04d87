import { getReportPath } from '@platetale/mobile/lib/routes';
import { colors, fonts } from '@platetale/mobile/lib/theme';
import { formatRegistration } from '@platetale/shared';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { SAMPLES } from './samples';

const MIN_WINDOW_WIDTH = 860;

// The transform makes the body the containing block of fixed elements, which keeps sheets inside the phone.
const STYLESHEET = `
  html { background: #1B2130; overflow: hidden; }
  html body { width: 390px; height: min(844px, 100vh); margin: max(0px, calc(50vh - 422px)) 0 0 calc(50vw - 410px); overflow: visible; transform: translateZ(0); }
  aside { position: fixed; top: 0; left: 430px; width: 390px; height: 100%; overflow-y: auto; color: ${colors.muted}; font: 13px/20px ${fonts.regular}; color-scheme: dark; }
  aside h2 { color: ${colors.text}; font: 16px ${fonts.bold}; }
  aside a, aside label { display: flex; gap: 12px; padding: 4px 0; color: inherit; text-decoration: none; }
  aside a:hover { color: ${colors.text}; }
  aside b { width: 84px; border-radius: 4px; background: ${colors.accent}; color: ${colors.ink}; font: 13px/20px ${fonts.bold}; text-align: center; }
`;

/** On a wide window, narrows the app to a phone's width and lists the sample plates beside it. */
export function SamplePanel({
  onDenyNotifications,
}: {
  onDenyNotifications(isDenied: boolean): void;
}): ReactNode {
  if (useWindowDimensions().width < MIN_WINDOW_WIDTH) return null;
  return (
    <aside>
      <style>{STYLESHEET}</style>
      <h2>Sample plates</h2>
      {SAMPLES.map(({ registration, description }) => (
        <a key={registration} href={getReportPath(registration, 'search')}>
          <b>{formatRegistration(registration)}</b>
          {description}
        </a>
      ))}
      <h2>Phone</h2>
      <label>
        <input type="checkbox" onChange={(event) => onDenyNotifications(event.target.checked)} />
        Deny notification permission
      </label>
    </aside>
  );
}
