/** The rows of a restore's preview. `kind` is a key of its counts. */
export const RECORD_KINDS = [
  { kind: 'positions', titleKey: 'backup.kinds.positions', icon: 'play-circle-outline' },
  { kind: 'matches', titleKey: 'backup.kinds.matches', icon: 'film-outline' },
  { kind: 'watchlist', titleKey: 'backup.kinds.watchlist', icon: 'bookmark-outline' },
  { kind: 'batterySaves', titleKey: 'backup.kinds.batterySaves', icon: 'game-controller-outline' },
  { kind: 'earlierSaves', titleKey: 'backup.kinds.earlierSaves', icon: 'time-outline' },
  { kind: 'states', titleKey: 'backup.kinds.states', icon: 'save-outline' },
  { kind: 'gameSettings', titleKey: 'backup.kinds.gameSettings', icon: 'options-outline' },
  { kind: 'recipes', titleKey: 'backup.kinds.recipes', icon: 'restaurant-outline' },
  { kind: 'groceries', titleKey: 'backup.kinds.groceries', icon: 'cart-outline' },
  { kind: 'fridge', titleKey: 'backup.kinds.fridge', icon: 'snow-outline' },
  { kind: 'stations', titleKey: 'backup.kinds.stations', icon: 'radio-outline' },
];
