import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '@/App';
import { getTranslator } from '@/i18n/i18n';
import type { Services } from '@/platform/services';
import { SESSION_KEY } from '@/store/sessionCache';

import { FakeApi, type Interceptor } from '../dev/fake-api/FakeApi';
import type { ApiSession } from '../dev/server/ApiSession';
import type { Account } from '../dev/server/Provisioner';
import { createFakeServices, type FakeServices } from './fakes/createFakeServices';
import { TestCompany } from './TestCompany';

const PHONE_WINDOW = { width: 390, height: 844, scale: 2, fontScale: 1 };
const TABLET_WINDOW = { width: 1180, height: 820, scale: 2, fontScale: 1 };

/** Translates into English, the language in which the app renders. */
export const t = getTranslator('en');

export interface SeedContext {
  /** The company admin's session on the fake API, which also plays a colleague's device. */
  api: ApiSession;
  company: TestCompany;
  /** The account that the app signs in with. */
  account: Account;
  fakeApi: FakeApi;
  services: FakeServices;
}

export interface RenderAppOptions<Seeded> {
  role?: 'admin' | 'surveyor' | 'partner';
  isSignedIn?: boolean;
  isTablet?: boolean;
  /** Runs before the app mounts. Its result is returned as `seeded`. */
  seed?(context: SeedContext): Promise<Seeded>;
  /** Loses, delays or answers the app's requests. */
  intercept?: Interceptor;
  /** Replaces members of the fake services. */
  services?: Partial<Services>;
}

export interface RenderedApp<Seeded> extends SeedContext {
  seeded: Seeded;
  setOnline(isOnline: boolean): Promise<void>;
  /** Sends the live update that makes the app pull what `api` has changed. */
  notifyChange(): Promise<void>;
  /** Resizes the window to a tablet's or a phone's, as a rotation or a split screen does. */
  resizeWindow(device: 'phone' | 'tablet'): Promise<void>;
  /** Unmounts the app and mounts it again on the same database and files. */
  restart(): Promise<void>;
}

async function selectAccount(
  company: TestCompany,
  role: 'admin' | 'surveyor' | 'partner',
): Promise<Account> {
  if (role === 'admin') return company.admin;
  return role === 'surveyor' ? company.addSurveyor() : company.addPartner();
}

/** Mounts the whole app against the fake API. Signed in, it resolves on the project list. */
export async function renderApp<Seeded = undefined>(
  options: RenderAppOptions<Seeded> = {},
): Promise<RenderedApp<Seeded>> {
  const {
    role = 'admin',
    isSignedIn = true,
    intercept = (_request, respond) => respond(),
  } = options;
  const fakeApi = new FakeApi();
  const company = await TestCompany.create(fakeApi);
  const account = await selectAccount(company, role);
  const services = createFakeServices();
  let hasRequestedSync = false;
  const connection = fakeApi.connectDevice(services.files, (request, respond) => {
    if (!services.network.isConnected) throw new Error('The device is offline');
    hasRequestedSync ||= request.path.startsWith('/sync/');
    return intercept(request, respond);
  });
  Object.assign(services, connection, options.services);

  const context = { api: company.admin.api, company, account, fakeApi, services };
  const seeded = (await options.seed?.(context)) as Seeded;
  if (isSignedIn) {
    const session = fakeApi.sessions.logIn(account);
    await services.secureStore.set(SESSION_KEY, JSON.stringify(session));
  }
  Dimensions.set({ window: options.isTablet ? TABLET_WINDOW : PHONE_WINDOW });

  async function mountApp(): Promise<void> {
    hasRequestedSync = false;
    render(<App services={services} />);
    const hasSession = services.secureStore.values.has(SESSION_KEY);
    await screen.findAllByText(t(hasSession ? 'projects.title' : 'auth.signIn.title'));
    if (hasSession && services.network.isConnected)
      await waitFor(() => expect(hasRequestedSync).toBe(true));
  }

  await mountApp();
  return {
    ...context,
    seeded,
    setOnline: (isOnline) => act(async () => services.network.setConnected(isOnline)),
    notifyChange: () => act(async () => services.liveUpdates.emitChange()),
    resizeWindow: (device) =>
      act(async () =>
        Dimensions.set({ window: device === 'tablet' ? TABLET_WINDOW : PHONE_WINDOW }),
      ),
    async restart() {
      await screen.unmountAsync();
      await mountApp();
    },
  };
}

/** Waits for the control with the accessible `name`, and presses it. */
export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

/** Presses the button twice before the app can render again, as a double tap does. */
export async function pressTwice(name: string): Promise<void> {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Opens a project from the project list, and optionally one of its tabs. */
export async function openProject(projectName: string, tabLabel?: string): Promise<void> {
  fireEvent.press(await screen.findByText(projectName));
  if (tabLabel) await press(tabLabel, 'tab');
}
