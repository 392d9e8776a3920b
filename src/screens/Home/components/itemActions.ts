/** A row's menu entries, which are also its accessibility actions. */
export const ITEM_ACTIONS = [
  {
    route: 'ItemDetails',
    icon: 'chart-timeline-variant',
    labelKey: 'home.row.details',
  },
  { route: 'ItemForm', icon: 'pencil-outline', labelKey: 'common.edit' },
] as const;
