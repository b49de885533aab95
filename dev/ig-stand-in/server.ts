import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import cors from 'cors';
import express from 'express';
import type { Environment } from '../../src/domain/account';
import { getBasePath, getBaseUrls } from '../stand-in-address';
import { createIgRouter } from './api/router';
import { createControls, type StandInControls } from './controls/controls';
import { createControlRouter } from './controls/router';
import { getFixtureName, loadFixture } from './fixtures/load-fixture';
import { createState, ENVIRONMENTS } from './state';
import type { Fixture } from './wire-types';

interface IgStandInOptions {
  port?: number;
  host?: string;
  /** A fixture name or an object in case format. */
  fixture?: string | Fixture;
  /** Milliseconds since the epoch. */
  getTime?: () => number;
}

export interface IgStandIn {
  url: string;
  baseUrls: Record<Environment, string>;
  controls: StandInControls;
  close: () => Promise<void>;
}

export async function startIgStandIn({
  port = 0,
  host = '127.0.0.1',
  fixture = 'default',
  getTime = () => Date.now(),
}: IgStandInOptions = {}): Promise<IgStandIn> {
  const state = createState(getFixtureName(fixture), loadFixture(fixture, getTime()), getTime);
  const controls = createControls(state, fixture);

  const app = express();
  const allowCrossOrigin = cors({ exposedHeaders: ['CST', 'X-SECURITY-TOKEN'], maxAge: 600 });
  for (const environment of ENVIRONMENTS) {
    app.use(getBasePath(environment), allowCrossOrigin, createIgRouter(state, environment));
  }
  app.use('/control', createControlRouter(state, controls));
  app.use(express.static(path.join(__dirname, 'control-page')));

  const server = app.listen(port, host);
  await once(server, 'listening');
  const url = `http://${host}:${(server.address() as AddressInfo).port}`;

  return {
    url,
    baseUrls: getBaseUrls(url),
    controls,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
