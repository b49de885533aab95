import type { CSSProperties } from 'react';
import { useColors } from '../../src/theme/use-colors';
import { STAND_IN_CREDENTIALS } from '../ig-stand-in/credentials';

const PAGE_STYLE: CSSProperties = {
  flex: 1,
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'center',
  gap: 48,
  font: '14px/1.5 system-ui, sans-serif',
};

const PHONE_STYLE: CSSProperties = {
  width: 390,
  height: 'min(844px, 100vh - 56px)',
  paddingBlock: 14,
  borderRadius: 32,
};

/** Shows the app in a frame of phone size, so that it measures the frame and not the desktop. */
export function DesktopFrame({ standInUrl }: { standInUrl: string }) {
  const colors = useColors();
  return (
    <main style={{ ...PAGE_STYLE, background: colors.surface, color: colors.text }}>
      <iframe
        title="Position Tracker"
        src={location.href}
        allow="clipboard-read; clipboard-write"
        style={{
          ...PHONE_STYLE,
          background: colors.background,
          border: `1px solid ${colors.line}`,
        }}
      />
      <aside>
        <h2>IG stand-in</h2>
        {Object.values(STAND_IN_CREDENTIALS).map(({ environment, username, password, apiKey }) => (
          <section key={environment}>
            <h3>{environment === 'live' ? 'Live' : 'Demo'}</h3>
            <pre>{`Username  ${username}\nPassword  ${password}\nAPI key   ${apiKey}`}</pre>
          </section>
        ))}
        <a href={standInUrl} target="_blank" rel="noreferrer" style={{ color: colors.accent }}>
          Open the control page
        </a>
      </aside>
    </main>
  );
}
