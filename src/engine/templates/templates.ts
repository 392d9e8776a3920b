import type { Category, Hundredths } from '../records';
import { SECONDS_PER_DAY } from '../timeUnits';
import { scaleCost } from './scaleCost';

/** Items store their template's `id`, so an id never changes. It is also the key of the name. */
const DEFINITIONS = {
  travel: [
    { id: 'taxiRide', emoji: '🚕', days: 7, dollars: 18 },
    { id: 'weekendTrip', emoji: '🧳', days: 90, dollars: 300 },
    { id: 'flightDeal', emoji: '✈️', days: 180, dollars: 250 },
    { id: 'hotelNight', emoji: '🏨', days: 60, dollars: 140 },
    { id: 'scooterRental', emoji: '🛴', days: 3, dollars: 6 },
  ],
  shopping: [
    { id: 'newClothes', emoji: '👕', days: 30, dollars: 80 },
    { id: 'onlineOrder', emoji: '📦', days: 14, dollars: 35 },
    { id: 'gadget', emoji: '🎧', days: 90, dollars: 120 },
    { id: 'newShoes', emoji: '👟', days: 90, dollars: 95 },
    { id: 'homeDecor', emoji: '🕯️', days: 30, dollars: 30 },
  ],
  food: [
    { id: 'takeout', emoji: '🍜', days: 7, dollars: 25 },
    { id: 'fancyCoffee', emoji: '☕', days: 3, dollars: 6.5 },
    { id: 'bubbleTea', emoji: '🧋', days: 3, dollars: 7 },
    { id: 'dinnerOut', emoji: '🍽️', days: 14, dollars: 55 },
    { id: 'bakeryTreat', emoji: '🧁', days: 3, dollars: 4.5 },
  ],
  entertainment: [
    { id: 'cinemaNight', emoji: '🎬', days: 14, dollars: 18 },
    { id: 'newGame', emoji: '🎮', days: 30, dollars: 60 },
    { id: 'inAppPurchase', emoji: '💎', days: 7, dollars: 5 },
    { id: 'concertTicket', emoji: '🎤', days: 60, dollars: 85 },
    { id: 'nightOut', emoji: '🍸', days: 14, dollars: 60 },
  ],
  lifestyle: [
    { id: 'manicure', emoji: '💅', days: 21, dollars: 40 },
    { id: 'makeup', emoji: '💄', days: 30, dollars: 30 },
    { id: 'salonVisit', emoji: '💇', days: 42, dollars: 65 },
    { id: 'freshFlowers', emoji: '💐', days: 14, dollars: 20 },
    { id: 'newBook', emoji: '📚', days: 14, dollars: 18 },
  ],
  health: [
    { id: 'energyDrink', emoji: '⚡', days: 3, dollars: 3.5 },
    { id: 'sweets', emoji: '🍫', days: 3, dollars: 3 },
    { id: 'bottleOfWine', emoji: '🍷', days: 7, dollars: 15 },
    { id: 'supplements', emoji: '💊', days: 30, dollars: 30 },
    { id: 'massage', emoji: '💆', days: 30, dollars: 80 },
  ],
  finance: [
    { id: 'lotteryTicket', emoji: '🎟️', days: 14, dollars: 5 },
    { id: 'sportsBet', emoji: '🎲', days: 30, dollars: 20 },
    { id: 'impulseTrade', emoji: '📈', days: 30, dollars: 100 },
    { id: 'newSubscription', emoji: '🔁', days: 60, dollars: 12 },
    { id: 'payLater', emoji: '💳', days: 60, dollars: 90 },
  ],
} as const;

export type TemplateCategory = keyof typeof DEFINITIONS;

export interface Template {
  readonly id: (typeof DEFINITIONS)[TemplateCategory][number]['id'];
  readonly category: Category;
  readonly emoji: string;
  readonly cooldownSeconds: number;
  readonly suggestedCost: Hundredths;
}

export function getTemplates(
  category: TemplateCategory,
  currency: string,
): Template[] {
  return DEFINITIONS[category].map(({ id, emoji, days, dollars }) => ({
    id,
    category,
    emoji,
    cooldownSeconds: days * SECONDS_PER_DAY,
    suggestedCost: scaleCost(dollars, currency),
  }));
}
