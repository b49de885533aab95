import { useFonts } from 'expo-font';
import type { Credentials } from '../../src/services';
import { fontSources } from '../../src/theme/fonts';
import { useColors } from '../../src/theme/use-colors';
import { STAND_IN_CREDENTIALS } from '../ig-stand-in/credentials';
import './desktop-frame.css';

function Login({ title, credentials }: { title: string; credentials: Credentials }) {
  return (
    <section>
      <h2>{title}</h2>
      <dl>
        <dt>Username</dt>
        <dd>{credentials.username}</dd>
        <dt>Password</dt>
        <dd>{credentials.password}</dd>
        <dt>API key</dt>
        <dd>{credentials.apiKey}</dd>
      </dl>
    </section>
  );
}

/** Shows the app in a frame of phone size, so that it measures the frame and not the desktop. */
export function DesktopFrame({ standInUrl }: { standInUrl: string }) {
  useFonts(fontSources);
  const colorVariables = Object.fromEntries(
    Object.entries(useColors()).map(([name, color]) => [`--${name}`, color]),
  );
  return (
    <main className="desktop" style={colorVariables}>
      <iframe
        title="Position Tracker"
        src={location.href}
        allow="clipboard-read; clipboard-write"
      />
      <aside>
        <h1>Preview</h1>
        <p>
          It talks to a stand-in for IG on this computer, never to IG. Connect with one of these
          logins, or open the worked example.
        </p>
        <Login title="Live" credentials={STAND_IN_CREDENTIALS.live} />
        <Login title="Demo" credentials={STAND_IN_CREDENTIALS.demo} />
        <section>
          <a href={standInUrl} target="_blank" rel="noreferrer">
            Open the control page
          </a>
          <p>Move prices, open and close positions, or inject a fault.</p>
        </section>
      </aside>
    </main>
  );
}
