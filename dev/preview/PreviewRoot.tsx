import { App } from '../../src/App';
import { STAND_IN_PORT } from '../stand-in-address';
import { DesktopFrame } from './DesktopFrame';
import { createPreviewServices } from './preview-services';
import './covered-screens.css';

const MAX_PHONE_WIDTH = 600;

// Browser tests pass `standIn`, so that each has a stand-in of its own on this host.
const standInPort = Number(new URLSearchParams(location.search).get('standIn') ?? STAND_IN_PORT);
const standInUrl = `http://127.0.0.1:${standInPort}`;
const isDesktop = window.innerWidth > MAX_PHONE_WIDTH && !location.search.includes('fullWidth');
const services = createPreviewServices(standInUrl);

export default function PreviewRoot() {
  return isDesktop ? <DesktopFrame standInUrl={standInUrl} /> : <App services={services} />;
}
