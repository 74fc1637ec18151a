export const imports = {
  title: 'Importar inventario',
  step: 'Paso {{number}} de {{total}} · {{name}}',
  steps: {
    file: 'Archivo',
    columns: 'Columnas',
    preview: 'Vista previa',
    saving: 'Guardar',
  },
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
  pick: 'Elegir archivo',

  rowCount_one: '1 fila',
  rowCount_other: '{{shown}} filas',
  sheet: 'Hoja que tiene el inventario',
  hasHeader: 'La fila {{number}} tiene los títulos',
  howMuchIs: 'En este archivo, ¿cuánto es «{{text}}»?',
  checkColumns: 'Revisa de dónde sale cada dato',
  column: 'Columna {{number}}',
  columnFor: 'Columna para «{{field}}»',
  notImported: 'No se importa',
  noColumn: 'Ninguna',
  toPreview: 'Continuar',

  outcomes: {
    skipped: 'Errores',
    replaced: 'Repetidos',
    created: 'Nuevos',
    updated: 'Actualizados',
  },
  summaries: {
    skipped_one: '1 error. Esa fila no se importará.',
    skipped_other: '{{shown}} errores. Esas filas no se importarán.',
    replaced_one: '1 fila se repite más abajo. Se usa la última.',
    replaced_other:
      '{{shown}} filas se repiten más abajo. Se usa la última de cada repuesto.',
    created_one: 'Se agregará 1 repuesto.',
    created_other: 'Se agregarán {{shown}} repuestos.',
    updated_one: '1 repuesto que ya tienes quedará con estos datos.',
    updated_other:
      '{{shown}} repuestos que ya tienes quedarán con estos datos.',
  },
  row: 'Fila {{number}}',
  replacedBy: 'La reemplaza la fila {{number}}. {{values}}',
  causes: {
    missing: '{{field}}: falta este dato',
    notANumber: '{{field}}: «{{text}}» no es un número',
    readsTwoWays:
      '{{field}}: «{{text}}» puede tener miles o decimales. Vuelve atrás y elige cuánto es',
    negative: '{{field}}: «{{text}}» es menor que cero',
    tooLarge: '{{field}}: «{{text}}» es demasiado grande',
    tooLong: '{{field}}: el texto es demasiado largo',
    unreadable:
      '{{field}}: «{{text}}» es un error de fórmula o tiene caracteres dañados',
    shortenedByExcel:
      '{{field}}: Excel lo recortó a «{{text}}». Importa el archivo de Excel y no el CSV',
    extraCells:
      'Tiene más columnas que los títulos. Pon entre comillas lo que lleve coma',
    total: 'Es una fila de totales, no un repuesto',
  },
  nothing: 'No hay nada que importar',
  confirm_one: 'Importar 1 repuesto',
  confirm_other: 'Importar {{shown}} repuestos',

  sending: 'Enviando las filas',
  saving: 'Guardando los repuestos',
  allOrNone:
    'Se guardan todos o ninguno. Mantén la app abierta hasta que termine.',
  saved_one: '1 repuesto guardado',
  saved_other: '{{shown}} repuestos guardados',
  afterErrors:
    'Puedes corregir los errores e importar el archivo otra vez: nada se duplica.',
  finish: 'Ver inventario',
};

export const importsErrors = {
  importTooLarge:
    'El archivo pesa más de {{limit}} MB. Copia solo el inventario a un archivo nuevo.',
  importUnpacksTooLarge:
    'El libro tiene más de {{limit}} MB de datos. Copia solo el inventario a un archivo nuevo.',
  importNotText:
    'No se puede leer el texto del archivo. Elige el archivo de Excel, o guárdalo como «CSV UTF-8».',
  importUnreadable:
    'El archivo está dañado o tiene contraseña. Ábrelo en Excel y guárdalo de nuevo sin ella.',
  importOpenQuote:
    'La fila {{row}} abre unas comillas (") y no las cierra. Ciérralas o quítalas.',
  importEmpty: 'El archivo está vacío. Elige otro.',
  importTooWide:
    'La hoja tiene más de {{limit}} columnas. Borra las que no necesites.',
  importTooManyRows:
    'La hoja tiene {{rows}} filas y el límite es {{limit}}. Divídela e importa cada parte.',
  importNoRows: 'La hoja no tiene filas debajo de los títulos.',
  importNeedsName: 'Elige la columna que tiene el nombre de cada repuesto.',
  importRepeatsItem: 'El mismo repuesto está dos veces en la importación.',
};
