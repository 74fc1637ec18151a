export const orders = {};

export const ordersErrors = {
  totalTooLarge: 'El total es demasiado grande. Revisa cantidades y precios.',
  orderClosed: 'Esta orden ya se entregó o se canceló.',
  statusMovesForward: 'Una orden no puede volver a un estado anterior.',
  stockShort:
    'No alcanzan las existencias de {{name}}: la orden usa {{needed}} y hay {{available}}.',
  motorcycleChangedHands: 'Esta moto ya no es de este cliente.',
  itemGone: 'Un repuesto ya no está en el inventario. Quítalo de la orden.',
  mechanicInactive: 'Este mecánico está desactivado. Elige otro.',
  appointmentHasOrder: 'Esta cita ya tiene una orden.',
};
