import { createSelector, createSlice } from '@reduxjs/toolkit';
import { removeDuplicates } from '../utils/collections';
import { deleteCustomItems, updateCustomItem } from './customItemsSlice';
import { selectVehicleId } from './vehiclesSlice';

const FIRST_PAGE_ID = 'first';

function createDashboard() {
  return {
    pages: [{ id: FIRST_PAGE_ID, name: 'Daily', itemIds: [] }],
    activePageId: FIRST_PAGE_ID,
    itemConfigs: {},
    traceItemIds: [],
    timerConfigs: {},
  };
}

const EMPTY_DASHBOARD = createDashboard();

const getActivePage = ({ pages, activePageId }) => pages.find(({ id }) => id === activePageId);

/** Adapts a reducer of one dashboard to the slice. Each payload names its `vehicleId`. */
function createDashboardReducer(reduceDashboard) {
  return (dashboards, { payload }) => {
    dashboards[payload.vehicleId] ??= createDashboard();
    reduceDashboard(dashboards[payload.vehicleId], payload);
  };
}

function appendGauges(dashboard, { gauges }) {
  const page = getActivePage(dashboard);
  page.itemIds = removeDuplicates([...page.itemIds, ...gauges.map(({ itemId }) => itemId)]);
  for (const { itemId, gaugeStyle } of gauges) {
    if (gaugeStyle) dashboard.itemConfigs[itemId] ??= { gaugeStyle };
  }
}

function discardItemSettings({ itemConfigs, timerConfigs }, itemIds) {
  for (const itemId of itemIds) delete itemConfigs[itemId];
  for (const [channel, { itemId }] of Object.entries(timerConfigs)) {
    if (itemIds.includes(itemId)) delete timerConfigs[channel];
  }
}

function discardItems(dashboard, itemIds) {
  const isKept = (itemId) => !itemIds.includes(itemId);
  discardItemSettings(dashboard, itemIds);
  dashboard.traceItemIds = dashboard.traceItemIds.filter(isKept);
  for (const page of dashboard.pages) page.itemIds = page.itemIds.filter(isKept);
}

/** One dashboard per vehicle id: its pages, item settings, plot traces and timer setups. */
export const dashboardsSlice = createSlice({
  name: 'dashboards',
  initialState: {},
  reducers: {
    addGauges: createDashboardReducer(appendGauges),
    removeGauge: createDashboardReducer((dashboard, { itemId }) => {
      const page = getActivePage(dashboard);
      page.itemIds = page.itemIds.filter((id) => id !== itemId);
    }),
    moveGauge: createDashboardReducer((dashboard, { itemId, toIndex }) => {
      const { itemIds } = getActivePage(dashboard);
      itemIds.splice(toIndex, 0, ...itemIds.splice(itemIds.indexOf(itemId), 1));
    }),
    setItemConfig: createDashboardReducer((dashboard, { itemId, config }) => {
      dashboard.itemConfigs[itemId] = config;
    }),
    addPage: createDashboardReducer((dashboard, { pageId, name, gauges }) => {
      dashboard.pages.push({ id: pageId, name, itemIds: [] });
      dashboard.activePageId = pageId;
      appendGauges(dashboard, { gauges });
    }),
    activatePage: createDashboardReducer((dashboard, { pageId }) => {
      dashboard.activePageId = pageId;
    }),
    renamePage: createDashboardReducer((dashboard, { name }) => {
      getActivePage(dashboard).name = name;
    }),
    deletePage: createDashboardReducer((dashboard) => {
      if (dashboard.pages.length === 1) return;
      dashboard.pages = dashboard.pages.filter(({ id }) => id !== dashboard.activePageId);
      dashboard.activePageId = dashboard.pages[0].id;
    }),
    setTraces: createDashboardReducer((dashboard, { itemIds }) => {
      dashboard.traceItemIds = itemIds;
    }),
    setTimerConfig: createDashboardReducer((dashboard, { channel, config }) => {
      dashboard.timerConfigs[channel] = config;
    }),
  },
  extraReducers(builder) {
    builder.addCase(deleteCustomItems, (dashboards, { payload: itemIds }) => {
      Object.values(dashboards).forEach((dashboard) => discardItems(dashboard, itemIds));
    });
    builder.addCase(updateCustomItem, (dashboards, { payload: { definition, hasNewUnit } }) => {
      if (!hasNewUnit) return;
      Object.values(dashboards).forEach((dashboard) =>
        discardItemSettings(dashboard, [definition.id]),
      );
    });
  },
});

export const {
  addGauges,
  removeGauge,
  moveGauge,
  setItemConfig,
  addPage,
  activatePage,
  renamePage,
  deletePage,
  setTraces,
  setTimerConfig,
} = dashboardsSlice.actions;

export const selectDashboard = (state) =>
  state.dashboards[selectVehicleId(state)] ?? EMPTY_DASHBOARD;
export const selectPages = (state) => selectDashboard(state).pages;
export const selectActivePage = (state) => getActivePage(selectDashboard(state));
export const selectItemConfigs = (state) => selectDashboard(state).itemConfigs;
export const selectTraceItemIds = (state) => selectDashboard(state).traceItemIds;
/** Selects the items on any page. */
export const selectDashboardItemIds = createSelector(selectPages, (pages) =>
  removeDuplicates(pages.flatMap(({ itemIds }) => itemIds)),
);
