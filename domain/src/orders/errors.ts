export const ordersErrors = {
  totalTooLarge: 'The total is too large. Check quantities and prices.',
  orderClosed: 'This order was already delivered or cancelled.',
  statusMovesForward: 'An order cannot go back to an earlier status.',
  stockShort:
    'Not enough stock of {{name}}: the order uses {{needed}} and there are {{available}}.',
  motorcycleChangedHands: 'This motorcycle no longer belongs to this customer.',
  itemGone: 'A part is no longer in the inventory. Remove its line.',
  mechanicInactive: 'This mechanic is deactivated. Choose another.',
  appointmentHasOrder: 'This appointment already has an order.',
};
