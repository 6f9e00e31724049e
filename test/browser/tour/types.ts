import type { PhoneDriver } from '../support/PhoneDriver';

/**
 * Steps in order, starting from a new install. Each step leaves one state on screen.
 * Its key is "Target" or "Target: state", where Target is a route or a component that renders a
 * dialog or sheet.
 */
export type Scenario = Record<string, (phone: PhoneDriver) => Promise<unknown>>;
