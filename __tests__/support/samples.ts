import { LOAN_A, LOAN_B, TIMESTAMP, TODAY } from './builders';
import { createLongNamesData } from '../../dev/samples/extremes';
import {
  createFamilyData,
  createGraduateData,
  createSqueezedData,
} from '../../dev/samples/households';
import { createSampleData, createSampleRun, followRun } from '../../dev/samples/sampleData';

export const TIME = { today: TODAY, timestamp: TIMESTAMP };

export function buildData(loans, budget = {}, offers = []) {
  return createSampleData({ loans, budget, offers }, TIME);
}

export const EMPTY_DATA = buildData([]);
/** Visa (loan-1) and Car (loan-2) under a cap of 500. */
export const TWO_LOANS = buildData([LOAN_A, LOAN_B], { monthlyCap: 500 });
export const FAMILY = createFamilyData(TIME);
export const GRADUATE = createGraduateData(TIME);
export const SQUEEZED = createSqueezedData(TIME);
export const LONG_NAMES = createLongNamesData(TIME);

export function addCredits(data, creditCount) {
  const row = {
    id: 'seed',
    kind: 'purchase',
    delta: creditCount,
    productId: 'seed',
    transactionId: 'seed',
    runId: null,
    at: TIMESTAMP,
    isPending: false,
  };
  return { ...data, ledger: [row] };
}

export function changeSettings(data, changes) {
  return { ...data, settings: { ...data.settings, ...changes } };
}

export function addDraftRun(data, scenario = null) {
  return { ...data, runs: [createSampleRun(data, TIME, scenario)] };
}

export function addLockedRun(data, { paidUntil = TODAY, scenario = null } = {}) {
  return followRun(data, createSampleRun(data, TIME, scenario), paidUntil);
}

/** Returns [key, value] pairs in storage format 1. */
export function toStorageEntries(data) {
  return Object.entries(data).map(([name, value]) => [
    `downslope/${name}`,
    JSON.stringify({ version: 1, data: value }),
  ]);
}
