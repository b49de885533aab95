import { scenes as account } from '../scenes/account';
import { scenes as checks } from '../scenes/checks';
import { scenes as connect } from '../scenes/connect';
import { scenes as costs } from '../scenes/costs';
import { scenes as firstSync } from '../scenes/first-sync';
import { scenes as home } from '../scenes/home';
import { scenes as plan } from '../scenes/plan';
import { scenes as position } from '../scenes/position';
import { scenes as positions } from '../scenes/positions';
import { scenes as search } from '../scenes/search';
import { scenes as stress } from '../scenes/stress';
import { scenes as welcome } from '../scenes/welcome';

const SCENES_BY_AREA = {
  account,
  checks,
  connect,
  costs,
  'first-sync': firstSync,
  home,
  plan,
  position,
  positions,
  search,
  stress,
  welcome,
};

/** Every screen and state. `prepare` takes the preview from first launch to that state. */
export const SCENES = Object.entries(SCENES_BY_AREA).flatMap(([area, scenes]) =>
  Object.entries(scenes).map(([name, prepare]) => ({ name: `${area}-${name}`, prepare })),
);
