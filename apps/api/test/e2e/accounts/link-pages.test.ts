import { describe, expect, it } from 'vitest';
import { advanceClock } from '../../support/advance-clock.js';
import { buildSharedPlan } from '../../support/record-builders.js';
import { useTestServer } from '../../support/test-server.js';

const MARKUP = '<script>"&';
const ESCAPED_MARKUP = '&lt;script&gt;&quot;&amp;';

const server = useTestServer(() => ({
  variables: {
    APP_STORE_URL: 'https://store.example/sandglass',
    APPLE_APP_ID: 'TEAM123456.com.example.sandglass',
    ANDROID_PACKAGE_NAME: 'com.example.sandglass',
    ANDROID_CERT_FINGERPRINTS: 'AA:BB, CC:DD',
  },
}));

async function createPlanPath(name?: string): Promise<string> {
  const { body } = await server.request.post('/shared-plans').send(buildSharedPlan(name));
  return `/plan/${body.token}`;
}

function readAppLink(html: string): string | undefined {
  const link = /class="button" href="(.*?)"/.exec(html)?.[1];
  return link?.replaceAll('&#x3D;', '=').replaceAll('&amp;', '&');
}

describe('GET /plan/:token', () => {
  it('shows the beach, date and routine', async () => {
    const { text } = await server.request
      .get(await createPlanPath())
      .expect(200)
      .expect('Content-Type', /html/);

    expect(text).toContain('<h1>Praia de Carcavelos</h1>');
    expect(text).toMatch(/Saturday,? 3 July/);
    expect(text).toContain('Near low');
    expect(text).toContain('20–30°C');
  });

  it('links to the plan in the app', async () => {
    const path = await createPlanPath();

    expect(readAppLink((await server.request.get(path)).text)).toBe(`sandglass:/${path}`);
  });

  it('links to the configured store only', async () => {
    const { text } = await server.request.get(await createPlanPath());

    expect(text).toContain('https://store.example/sandglass');
    expect(text).not.toContain('Google Play');
  });

  it('has link-preview tags', async () => {
    const { text } = await server.request.get(await createPlanPath());

    expect(text).toContain('<meta property="og:title" content="Praia de Carcavelos · Saturday');
    expect(text).toContain('content="http://localhost:3000/assets/link-preview.png"');
  });

  it.each([
    ['pt-BR,pt;q=0.9', 'Abrir no Sandglass'],
    ['es-MX', 'Abrir en Sandglass'],
    ['ja,fr;q=0.8', 'Ouvrir dans Sandglass'],
    ['de-AT,en;q=0.5', 'In Sandglass öffnen'],
    ['ja', 'Open in Sandglass'],
  ])('follows Accept-Language %s', async (acceptLanguage, expectedText) => {
    const { text } = await server.request
      .get(await createPlanPath())
      .set('Accept-Language', acceptLanguage);

    expect(text).toContain(expectedText);
  });

  it('escapes the place name', async () => {
    const { text } = await server.request.get(await createPlanPath(MARKUP));

    expect(text).toContain(`<h1>${ESCAPED_MARKUP}</h1>`);
    expect(text).not.toContain('<script');
  });

  it('says that an expired link has expired', async () => {
    const path = await createPlanPath();
    advanceClock(31, 'day');

    await server.request.get(path).expect(410, /This plan link has expired/);
  });

  it('says that it cannot find an unknown plan', async () => {
    await server.request.get('/plan/unknown').expect(404, /We can’t find this plan/);
  });
});

describe('GET /sign-in', () => {
  it('hands the token to the app', async () => {
    const { text } = await server.request.get('/sign-in').query({ token: MARKUP });

    expect(readAppLink(text)).toBe('sandglass://sign-in?token=%3Cscript%3E%22%26');
  });

  it('keeps the token out of caches and referrers', async () => {
    await server.request
      .get('/sign-in?token=abc')
      .expect('Cache-Control', 'no-store')
      .expect('Referrer-Policy', 'no-referrer');
  });

  it('explains a link without a token', async () => {
    await server.request.get('/sign-in').expect(400, /This link is incomplete/);
  });
});

describe('GET /setup', () => {
  it('hands every parameter to the app', async () => {
    const { text } = await server.request.get('/setup?name=Praia+Grande&lat=38.8&stayMin=1');

    expect(readAppLink(text)).toBe('sandglass://setup?name=Praia%20Grande&lat=38.8&stayMin=1');
  });

  it.each([
    ['tidePref=rising', 'Rising'],
    ['tempMinC=18,5', 'At least 18.5°C'],
    ['stayMin=90', '1 hr 30 min'],
    ['windDirections=w,SW', 'W, SW'],
  ])('shows %s', async (query, expectedText) => {
    expect((await server.request.get(`/setup?${query}`)).text).toContain(expectedText);
  });

  it.each(['', 'tidePref=slack', 'stayMin=1', 'tempMinC=30&tempMaxC=20', 'windMaxKmh=%20'])(
    'shows no routine for the query %j',
    async (query) => {
      const { text } = await server.request.get(`/setup?${query}`).expect(200);

      expect(text).not.toContain('The ideal conditions');
    },
  );

  it('escapes the place name', async () => {
    const { text } = await server.request.get('/setup').query({ name: MARKUP });

    expect(text).toContain(`<h1>${ESCAPED_MARKUP}</h1>`);
    expect(text).not.toContain('<script');
  });
});

it.each([
  'link-page.css',
  'scene.svg',
  'favicon.svg',
  'link-preview.png',
  'fonts/PretendardStdVariable.woff2',
])('serves the asset %s', async (path) => {
  await server.request.get(`/assets/${path}`).expect(200);
});

describe('association files', () => {
  it('lists the app and the three link paths for iOS', async () => {
    const { body } = await server.request.get('/.well-known/apple-app-site-association');

    expect(body.applinks.details).toEqual([
      {
        appIDs: ['TEAM123456.com.example.sandglass'],
        components: [{ '/': '/sign-in' }, { '/': '/plan/*' }, { '/': '/setup' }],
      },
    ]);
  });

  it('lists the package and its certificates for Android', async () => {
    const { body } = await server.request.get('/.well-known/assetlinks.json');

    expect(body[0].target).toEqual({
      namespace: 'android_app',
      package_name: 'com.example.sandglass',
      sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
    });
  });
});
