import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { buildUser } from '../../__tests__/support/fixtures';
import { launchApp, openScreen } from './app';
import { PHOTO_DIRECTORY } from './marketplace';

const API_BASE_URL = 'http://api.spotlot.test';
const SCREENS_DIRECTORY = path.join(__dirname, '../screens');
const RESPONSE_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Expose-Headers': '*',
  'X-Server-Time': '2027-01-10T17:00:00.000Z',
};

/** A response that never arrives. */
export const PENDING_RESPONSE = Symbol('PENDING_RESPONSE');
const NETWORK_FAILURE = Symbol('NETWORK_FAILURE');
const SERVER_ERROR = {
  httpStatus: 500,
  code: 'internal_error',
  message: 'Something went wrong on our side. Please try again.',
};
const NOT_FOUND = {
  httpStatus: 404,
  code: 'not_found',
  message: 'This state defines no such response.',
};

interface ScreenState {
  params?: object;
  /** Null shows the screen signed out. */
  user?: object | null;
  /** Bodies by route, such as "GET /wallet". A body's `httpStatus` sets the status. */
  responses?: Record<string, unknown>;
  /** Types, taps or scrolls once the screen is open. */
  prepare?: (page: Page) => Promise<unknown>;
}

/** The top-level fields are the populated state. Each of `states` overrides some of them. */
export interface ScreenDefinition extends ScreenState {
  name: string;
  route: string;
  states?: Record<string, ScreenState>;
}

/** Lists every state of the `screens` that the files in e2e/screens export. */
export function listScreenStates() {
  return readdirSync(SCREENS_DIRECTORY)
    .flatMap(fileName => require(path.join(SCREENS_DIRECTORY, fileName)).screens)
    .flatMap(screen =>
      Object.entries({ ...getCommonStates(screen), ...screen.states }).map(
        ([stateName, state]) => ({
          ...screen,
          ...state,
          responses: { ...screen.responses, ...state.responses },
          title: `${screen.name}--${stateName}`,
        }),
      ),
    );
}

function getCommonStates({ responses = {} }: ScreenDefinition) {
  const loadsData = Object.keys(responses).some(route => route.startsWith('GET'));
  const statesWithoutData = {
    loading: { uniformResponse: PENDING_RESPONSE, prepare: undefined },
    error: { uniformResponse: SERVER_ERROR, prepare: undefined },
    'offline-uncached': { uniformResponse: NETWORK_FAILURE, prepare: undefined },
  };
  return {
    populated: {},
    offline: { isOffline: true },
    'large-text': { hasLargeText: true },
    ...(loadsData && statesWithoutData),
  };
}

/** Opens a screen state in the preview, with the API's responses supplied by the state. */
export async function showScreenState(page: Page, state) {
  const { user = buildUser() } = state;
  const responses = { 'GET /me': user, ...state.responses };
  const pageErrors = [];
  page.on('pageerror', error => pageErrors.push(error.stack));
  await page.route(`${API_BASE_URL}/**`, route =>
    answerRequest(route, responses, state.uniformResponse),
  );
  await page.emulateMedia({ reducedMotion: 'reduce' });

  await launchApp(page, API_BASE_URL, user && { token: 'token-1', user });
  await openScreen(page, state.route, state.params);
  await waitForStablePage(page);
  await state.prepare?.(page);
  await page.context().setOffline(state.isOffline === true);
  await waitForStablePage(page);
  if (state.hasLargeText) {
    await enlargeText(page);
  }
  expect(pageErrors).toEqual([]);
}

/** Approximates a phone's 130% text size, which react-native-web does not implement. */
function enlargeText(page: Page) {
  return page.evaluate(() => {
    const TEXT_SCALE = 1.3;
    const elements = [...document.querySelectorAll('[dir=auto], [dir=auto] span')];
    const sizes = elements.map(element => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        fontSize: `calc(${fontSize} * ${TEXT_SCALE})`,
        lineHeight: `calc(${lineHeight} * ${TEXT_SCALE})`,
      };
    });
    elements.forEach((element, index) => Object.assign(element.style, sizes[index]));
  });
}

/** Resolves once the document has stopped changing. */
export function waitForStablePage(page: Page) {
  return page.evaluate(async () => {
    const STABLE_DURATION_MS = 250;
    await document.fonts.ready;
    await new Promise(resolve => {
      let timer = setTimeout(resolve, STABLE_DURATION_MS);
      new MutationObserver(() => {
        clearTimeout(timer);
        timer = setTimeout(resolve, STABLE_DURATION_MS);
      }).observe(document.body, { subtree: true, childList: true, attributes: true });
    });
  });
}

async function answerRequest(route, responses, uniformResponse) {
  const { pathname } = new URL(route.request().url());
  // "/media/home-jersey-list.jpg" is the sample photo home-jersey.jpg.
  const photoName = /^\/media\/(.+)-(?:list|detail)\.jpg$/.exec(pathname)?.[1];
  const response =
    uniformResponse ?? responses[`${route.request().method()} ${pathname}`] ?? NOT_FOUND;
  if (photoName) {
    await route.fulfill({ path: path.join(PHOTO_DIRECTORY, `${photoName}.jpg`) });
  } else if (response === NETWORK_FAILURE) {
    await route.abort();
  } else if (response !== PENDING_RESPONSE) {
    await route.fulfill({ status: response.httpStatus, json: response, headers: RESPONSE_HEADERS });
  }
}
