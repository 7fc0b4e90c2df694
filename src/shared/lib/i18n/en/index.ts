import { alerts } from './alerts';
import { budget } from './budget';
import { common, disclaimer, welcome } from './common';
import { credits } from './credits';
import { errors, validation } from './errors';
import { dashboard, loan, loanEditor } from './loans';
import { optimize } from './optimize';
import { plan } from './plan';
import { entry, progress } from './progress';
import { refinance } from './refinance';
import { report } from './report';
import { settings } from './settings';

export const en = {
  alerts,
  budget,
  common,
  credits,
  dashboard,
  disclaimer,
  entry,
  errors,
  loan,
  loanEditor,
  optimize,
  plan,
  progress,
  refinance,
  report,
  settings,
  validation,
  welcome,
} as const;
