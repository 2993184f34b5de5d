import type { Comfort, RainRisk } from '../../../domain/comfort/badges';
import type { ConfidenceLevel } from '../../../domain/forecast/types';
import type { Tone } from '../../../theme/colors';

export const comfortTones: Record<Comfort, Tone> = {
  good: 'positive',
  fair: 'warning',
  poor: 'error',
};

export const rainRiskTones: Record<RainRisk, Tone> = {
  low: 'positive',
  medium: 'warning',
  high: 'error',
};

export const confidenceTones: Record<ConfidenceLevel, Tone> = {
  high: 'positive',
  medium: 'warning',
  low: 'error',
  unknown: 'neutral',
};
