const sized = (height: number) => () => ({ x: 0, y: 0, width: 390, height });

// FlashList draws no rows until it has measured itself.
module.exports = {
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: sized(700),
  measureFirstChildLayout: sized(700),
  measureItemLayout: sized(160),
};
