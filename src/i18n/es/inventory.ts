const suppliers = {
  title: 'Proveedores',
  search: 'Buscar proveedor',
  add: 'Agregar proveedor',
  new: 'Nuevo proveedor',
  edit: 'Editar proveedor',
  contact: 'Persona de contacto',
  phone: 'Teléfono',
  delete: 'Eliminar proveedor',
  deleteBody: 'Sus repuestos siguen en el inventario, sin proveedor.',
  choose: 'Elegir proveedor',
  findOrAdd: 'Buscar o escribir uno nuevo',
  none: 'Sin proveedor',
  more: 'Ver más',
  addNamed: 'Agregar «{{name}}»',
};

export const inventory = {
  search: 'Buscar por nombre o código',
  all: 'Todos',
  onlyLow: 'Por agotarse',
  inStock: 'Hay {{qty}}',
  low: 'Por agotarse',
  searchedOffline:
    'Sin conexión: solo ves los repuestos que este teléfono ya había cargado.',
  noMatch: 'Ningún repuesto coincide',
  moreMatch: 'Hay más repuestos. Escribe más del nombre o el código.',
  empty: {
    editor: {
      title: 'Tu inventario está vacío',
      body: 'Importa tu archivo de Excel o agrega el primer repuesto con el botón +.',
    },
    reader: {
      title: 'El inventario está vacío',
      body: 'Aquí verás los repuestos cuando el taller los agregue.',
    },
    low: {
      title: 'Nada se está agotando',
      body: 'Aquí aparecen los repuestos que llegan a su stock mínimo.',
    },
    search: {
      title: 'No hay coincidencias',
      body: 'Prueba con menos palabras o con una parte del nombre.',
    },
    suppliers: {
      title: 'Aún no hay proveedores',
      body: 'Los que el taller agregue o importe quedan aquí, a un toque de llamada o WhatsApp.',
    },
  },
  add: 'Agregar repuesto',
  newItem: 'Nuevo repuesto',
  editItem: 'Editar repuesto',
  fields: {
    name: 'Nombre',
    sku: 'Código',
    qty: 'Cantidad',
    minQty: 'Stock mínimo',
    cost: 'Costo',
    price: 'Precio',
    supplier: 'Proveedor',
  },
  stockAndPrice: 'Existencias y precio',
  qtyHint: 'Admite decimales.',
  savedQty: 'Ahora hay {{qty}}.',
  minQtyHint: 'Avisa si está por agotarse.',
  delete: 'Eliminar repuesto',
  deleteBody: 'Sale del inventario. Las órdenes que lo incluyen no cambian.',
  deleteInUse_one:
    'La orden {{numbers}} sigue abierta y usa este repuesto. Si lo eliminas, se entregará sin revisar ni descontar existencias.',
  deleteInUse_other:
    'Las órdenes {{numbers}} siguen abiertas y usan este repuesto. Si lo eliminas, se entregarán sin revisar ni descontar existencias.',
  suppliers,
  import: { open: 'Importar' },
};

export const inventoryErrors = {
  skuTaken: 'Otro repuesto ya tiene este código.',
  supplierNameTaken: 'Ya tienes un proveedor con este nombre.',
};
