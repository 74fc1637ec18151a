const groups = {
  replaced: 'Repetidos',
  created: 'Nuevos',
  warned: 'Con avisos',
  unchanged: 'Ya están',
};

const summaries = {
  replaced_one: '1 fila se repite más abajo. Se usa la última.',
  replaced_other:
    '{{shown}} filas se repiten más abajo. Se usa la última de cada una.',
  warned_one: '1 tiene algo para revisar. No impide importar.',
  warned_other: '{{shown}} tienen algo para revisar. No impide importar.',
  unchanged_one: 'Ya lo tienes y el archivo no trae nada nuevo.',
  unchanged_other: 'Ya tienes estos {{shown}} y el archivo no trae nada nuevo.',
};

const causes = {
  shortenedByExcel:
    '{{field}}: Excel lo recortó a «{{text}}». Importa el archivo de Excel y no el CSV',
  extraCells:
    'Tiene más columnas que los títulos. Pon entre comillas lo que lleve coma',
};

const items = {
  title: 'Importar inventario',
  tips: {
    file: {
      title: 'Usa el Excel o CSV que ya tienes',
      body: 'Con un repuesto en cada fila. Admite hasta {{rows}} filas y {{megabytes}} MB.',
    },
    columns: {
      title: 'Solo el nombre es obligatorio',
      body: 'También lee código, cantidad, precio, costo, stock mínimo y proveedor, en cualquier orden.',
    },
    updates: {
      title: 'El mismo código se actualiza',
      body: 'La cantidad del archivo reemplaza la actual. Lo que el archivo no trae queda como está.',
    },
    preview: {
      title: 'Revisas antes de guardar',
      body: 'Nada cambia hasta que confirmes.',
    },
  },
  groups: { ...groups, skipped: 'Errores', updated: 'Actualizados' },
  summaries: {
    ...summaries,
    skipped_one: '1 error. Esa fila no se importará.',
    skipped_other: '{{shown}} errores. Esas filas no se importarán.',
    created_one: 'Se agregará 1 repuesto.',
    created_other: 'Se agregarán {{shown}} repuestos.',
    updated_one: '1 repuesto que ya tienes quedará con estos datos.',
    updated_other:
      '{{shown}} repuestos que ya tienes quedarán con estos datos.',
  },
  causes: {
    ...causes,
    needsSku:
      'Varios repuestos tienen este nombre. Agrega su código al archivo',
    missing: '{{field}}: falta este dato',
    notANumber: '{{field}}: «{{text}}» no es un número',
    readsTwoWays:
      '{{field}}: «{{text}}» puede tener miles o decimales. Vuelve atrás y elige cuánto es',
    negative: '{{field}}: «{{text}}» es menor que cero',
    tooLarge: '{{field}}: «{{text}}» es demasiado grande',
    tooLong: '{{field}}: el texto es demasiado largo',
    unreadable:
      '{{field}}: «{{text}}» es un error de fórmula o tiene caracteres dañados',
    total: 'Es una fila de totales, no un repuesto',
  },
  replacedBy: 'La reemplaza la fila {{number}}. {{values}}',
  confirm_one: 'Importar 1 repuesto',
  confirm_other: 'Importar {{shown}} repuestos',

  saving: 'Guardando los repuestos',
  saved_one: '1 repuesto guardado',
  saved_other: '{{shown}} repuestos guardados',
  finish: 'Ver inventario',
};

const customers = {
  title: 'Importar clientes',
  tips: {
    file: {
      title: 'Usa la lista que ya tienes',
      body: 'Tu Excel o CSV, lo exportado de Guaya o tus contactos (en contacts.google.com, Exportar como CSV de Google). Hasta {{rows}} filas y {{megabytes}} MB.',
    },
    columns: {
      title: 'Basta el nombre y un teléfono o una placa',
      body: 'También lee documento, correo, dirección, notas, moto, kilometraje y última visita.',
    },
    updates: {
      title: 'Nadie queda repetido',
      body: 'A los que ya tienes se les completa lo que les falta, sin reemplazar nada.',
    },
    preview: {
      title: 'Tú eliges quién entra',
      body: 'Nada se guarda hasta que confirmes, y después puedes deshacerlo.',
    },
  },
  fields: {
    name: 'Nombre',
    phone: 'Teléfonos',
    plate: 'Placa',
    brand: 'Marca',
    model: 'Moto o línea',
    nationalId: 'Documento',
    documentType: 'Tipo de documento',
    email: 'Correo',
    address: 'Dirección',
    notes: 'Notas',
    year: 'Modelo (año)',
    color: 'Color',
    currentKm: 'Kilometraje',
    lastVisit: 'Última visita',
    since: 'Cliente desde',
    company: 'Empresa, si no hay nombre',
  },
  groups: { ...groups, skipped: 'Omitidos', updated: 'Completados' },
  summaries: {
    ...summaries,
    skipped_one: '1 fila no se importará.',
    skipped_other: '{{shown}} filas no se importarán.',
    created_one: 'Se agregará 1 cliente. Desmarca a quien no lo sea.',
    created_other:
      'Se agregarán {{shown}} clientes. Desmarca a quien no lo sea.',
    updated_one: 'A 1 cliente que ya tienes se le completará lo que le falta.',
    updated_other:
      'A {{shown}} clientes que ya tienes se les completará lo que les falta.',
  },
  causes: {
    ...causes,
    noName: 'No tiene nombre',
    nameTooLong: 'El nombre es demasiado largo',
    noPhoneOrPlate: 'No tiene teléfono ni placa que sirvan',
    onlyPlateTaken: 'No tiene teléfono, y la placa {{text}} es de {{holder}}',
    unreadable: '{{field}}: «{{text}}» queda en las notas',
    notesCut: 'Las notas son muy largas y se cortan antes de «{{text}}»',
    plateTaken: 'La placa {{text}} queda a nombre de {{holder}}',
    otherName:
      '«{{text}}» tiene el mismo documento, así que es el mismo cliente',
    noRoom: 'En la ficha no cabe «{{text}}»',
  },
  confirm_one: 'Importar 1 cliente',
  confirm_other: 'Importar {{shown}} clientes',
  consent: {
    question_one: '¿Este cliente autorizó el tratamiento de sus datos?',
    question_other:
      '¿Estos {{shown}} clientes autorizaron el tratamiento de sus datos?',
    consequence:
      'Cada ficha nueva dirá que tú registraste hoy su autorización. Deja por fuera a quien no la haya dado.',
    confirm: 'Sí, importar',
  },
  saving: 'Guardando los clientes',
  saved_one: '1 cliente guardado',
  saved_other: '{{shown}} clientes guardados',
  finish: 'Ver clientes',
  past: 'Importaciones anteriores',
  added_one: '1 cliente agregado',
  added_other: '{{shown}} clientes agregados',
  undo: {
    action: 'Deshacer importación',
    question_one: '¿Quitar el cliente que se agregó?',
    question_other: '¿Quitar los {{shown}} clientes que se agregaron?',
    consequence:
      'No se quitan los que ya tienen una orden, una cita o algún cambio. Tus clientes de antes conservan los datos que se les completaron.',
    confirm: 'Quitar',
    removed_one: 'Se quitó 1 cliente.',
    removed_other: 'Se quitaron {{shown}} clientes.',
    kept_one: 'Queda 1 que ya está en uso.',
    kept_other: 'Quedan {{shown}} que ya están en uso.',
  },
};

export const imports = {
  step: 'Paso {{number}} de {{total}} · {{name}}',
  steps: {
    file: 'Archivo',
    columns: 'Columnas',
    preview: 'Vista previa',
    saving: 'Guardar',
  },
  pick: 'Elegir archivo',

  rowCount_one: '1 fila',
  rowCount_other: '{{shown}} filas',
  hasHeader: 'La fila {{number}} tiene los títulos',
  howMuchIs: 'En este archivo, ¿cuánto es «{{text}}»?',
  checkColumns: 'Revisa de dónde sale cada dato',
  column: 'Columna {{number}}',
  columnFor: 'Columna para «{{field}}»',
  notImported: 'Sin columna',
  noColumn: 'Ninguna',
  toPreview: 'Continuar',

  row: 'Fila {{number}}',
  nothing: 'No hay nada que importar',
  sending: 'Enviando las filas',
  allOrNone:
    'Se guardan todos o ninguno. Mantén la app abierta hasta que termine.',
  afterErrors:
    'Puedes corregir los errores e importar el archivo otra vez: nada se duplica.',
  sheet: 'Hoja que vas a importar',
  columnsFor: 'Columnas para «{{field}}»',
  tickSeveral: 'Marca una o varias. Se unen en el orden en que las marques.',
  columnsChosen: 'Listo',
  rows: 'Fila {{number}} +{{others}}',
  all: 'Todos',
  search: 'Buscar en la lista',
  noMatch: {
    title: 'No hay coincidencias',
    body: 'Prueba con una parte del nombre.',
  },
  skippedRows: {
    share: 'Compartir filas omitidas',
    file: 'filas-omitidas.xlsx',
    title: 'Filas omitidas',
    reason: 'Por qué se omitió',
  },
  items,
  customers,
};

export const importsErrors = {
  importTooLarge:
    'El archivo pesa más de {{limit}} MB. Copia solo la lista a un archivo nuevo.',
  importUnpacksTooLarge:
    'El libro tiene más de {{limit}} MB de datos. Copia solo la lista a un archivo nuevo.',
  importNotText:
    'No se puede leer el texto del archivo. Elige el archivo de Excel, o guárdalo como «CSV UTF-8».',
  importUnreadable:
    'El archivo está dañado o tiene contraseña. Ábrelo en Excel y guárdalo de nuevo sin ella.',
  importOpenQuote:
    'La fila {{row}} tiene unas comillas (") sin cerrar o mal puestas. Quítalas.',
  importEmpty: 'El archivo está vacío. Elige otro.',
  importTooWide:
    'La hoja tiene más de {{limit}} columnas. Borra las que no necesites.',
  importTooManyRows:
    'La hoja tiene {{rows}} filas y el límite es {{limit}}. Divídela e importa cada parte.',
  importTooLong:
    'La hoja tiene más de {{limit}} filas. Divídela e importa cada parte.',
  importNoRows: 'La hoja no tiene filas debajo de los títulos.',
  importNeedsName: 'Elige la columna que tiene los nombres.',
  importNeedsSku:
    'Varios repuestos se llaman «{{name}}». Agrega su código al archivo.',
  importRepeatsItem: 'El mismo repuesto está dos veces en la importación.',
};
