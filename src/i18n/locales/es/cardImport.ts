export const cardImport = {
  title: 'Importar tarjetas',
  guide: {
    title: 'Añada tarjetas desde una hoja de cálculo',
    message:
      'Guárdela como CSV UTF-8, con los encabezados de abajo en cualquier orden. Hasta {{maxRowCount, number}} filas y {{maxMegabyteCount}} MB. Verá una vista previa antes de importar.',
    required: 'Columnas obligatorias',
    optional: 'Columnas opcionales',
  },
  columns: {
    number: 'Número de tarjeta',
    firstName: 'Nombre',
    lastName: 'Apellidos',
    state: 'Estado',
    validFrom: 'Válida desde',
    expiresOn: 'Caducidad',
    accessLevels: 'Niveles de acceso',
  },
  columnHints: {
    number: 'De 1 a 20 dígitos. El formato Texto conserva los ceros iniciales.',
    firstName: 'Hasta 50 caracteres',
    lastName: 'Hasta 50 caracteres',
    state: 'Activa (si está vacío), suspendida, perdida o caducada',
    validFrom: 'El primer día de validez, como 2027-03-01',
    expiresOn: 'El último día de validez, como 2027-12-31',
    accessLevels: 'Nombres de niveles existentes, separados por punto y coma',
  },
  chooseFile: 'Elegir archivo',
  chooseAnotherFile: 'Elegir otro archivo',
  changeFile: 'Cambiar',
  checking: 'Comprobando…',
  rowCount_one: '{{count, number}} fila',
  rowCount_other: '{{count, number}} filas',
  row: 'Fila {{rowNumber}}',
  noName: 'Sin nombre',
  expiresOn: 'Caduca el {{date}}',
  summary: {
    ready: {
      title: 'Listo para importar',
      message:
        'Ninguna fila tiene problemas. No se importa nada hasta que confirme.',
    },
    dateOrder: {
      title: 'Indique cómo leer las fechas',
      message: 'No hace falta modificar el archivo.',
    },
    problems_one: '{{count, number}} fila por corregir',
    problems_other: '{{count, number}} filas por corregir',
    fixHint:
      'Las filas se importan todas juntas o ninguna. Corrija el archivo y elíjalo de nuevo.',
    ignoredColumns_one: 'Esta columna no se importa',
    ignoredColumns_other: 'Estas columnas no se importan',
  },
  sections: {
    problems_one: '{{count, number}} fila con problemas',
    problems_other: '{{count, number}} filas con problemas',
    ready_one: '{{count, number}} fila lista',
    ready_other: '{{count, number}} filas listas',
    partial: '{{title}} · se muestran las primeras {{listedCount, number}}',
  },
  defaultLevels_one: 'Niveles de acceso para la tarjeta que no tiene ninguno',
  defaultLevels_other:
    'Niveles de acceso para las {{count, number}} tarjetas que no tienen ninguno',
  dateOrder: {
    label: 'En este archivo, una fecha como 03/04/2027 significa',
    dayFirst: '3 de abril (día primero)',
    monthFirst: '4 de marzo (mes primero)',
  },
  problems: {
    missingValue: '{{column}}: falta el valor.',
    invalidNumber: '«{{value}}» no es un número de 1 a 20 dígitos.',
    scientificNumber:
      'La hoja de cálculo abrevió el número como {{value}}. Ponga la columna en formato Texto y escríbalo de nuevo.',
    duplicateNumber:
      'El número {{value}} también está en la fila {{firstRowNumber}}.',
    numberInUse: 'Número de tarjeta en uso: {{value}}.',
    numberLostByHolder:
      '{{name}} perdió la tarjeta {{value}}, por lo que su número está bloqueado.',
    numberReportedLost:
      'El número {{value}} es de una tarjeta declarada perdida.',
    nameTooLong: '{{column}}: más de 50 caracteres.',
    controlCharacterInName:
      '{{column}}: contiene un salto de línea o un carácter oculto.',
    unknownState:
      '«{{value}}» no es un estado. Use activa, suspendida, perdida o caducada.',
    invalidDate:
      '{{column}}: «{{value}}» no es una fecha. Escríbala como 2027-12-31.',
    ambiguousDate:
      '{{column}}: {{value}} puede empezar por el día o por el mes. Indíquelo arriba.',
    expiryBeforeValidFrom: 'La caducidad es anterior a la fecha de inicio.',
    unknownLevel: 'Ningún nivel de acceso se llama «{{value}}».',
    tooManyLevels: 'Una tarjeta admite hasta 100 niveles de acceso.',
    levelOfOtherSite:
      'El nivel de acceso «{{value}}» abarca otras sedes, así que no puede asignarlo.',
    levelsNotPermitted:
      'No puede asignar niveles de acceso. Deje vacía esa columna.',
    extraCell:
      '«{{value}}» no está bajo ningún encabezado. Ponga entre comillas un valor que contenga el separador.',
  },
  refusals: {
    BODY_TOO_LARGE: {
      title: 'El archivo supera los {{maxMegabyteCount}} MB',
      message: 'Divídalo e importe una parte cada vez.',
    },
    IMPORT_TOO_MANY_ROWS: {
      title: 'El archivo supera las {{maxRowCount, number}} filas',
      message: 'Divídalo e importe una parte cada vez.',
    },
    IMPORT_EMPTY: {
      title: 'El archivo no contiene tarjetas',
      message: 'Necesita una fila de encabezados y luego una fila por tarjeta.',
    },
    IMPORT_NOT_UTF8: {
      title: 'La fila {{rowNumber}} no es texto UTF-8',
      message: 'En su hoja de cálculo, elija Guardar como y luego CSV UTF-8.',
    },
    IMPORT_COLUMNS_MISSING: {
      title: 'Faltan columnas: {{columns}}',
      message: 'Nombre los encabezados como se indica abajo.',
    },
    IMPORT_COLUMN_REPEATED: {
      title: 'La fila {{rowNumber}} tiene dos encabezados para {{columns}}',
      message: 'Quite uno de ellos o cámbiele el nombre.',
    },
    IMPORT_QUOTE_NOT_CLOSED: {
      title: 'Unas comillas de la fila {{rowNumber}} no están cerradas',
      message: 'Ciérrelas o quítelas.',
    },
  },
  failures: {
    unreadable: {
      title: 'No se pudo leer el archivo',
      message: 'Descárguelo en este dispositivo y elíjalo de nuevo.',
    },
    outdated: {
      title: 'No se importó nada',
      message: 'Las tarjetas o los niveles cambiaron desde la vista previa.',
    },
  },
  submit_one: 'Importar {{count, number}} tarjeta',
  submit_other: 'Importar {{count, number}} tarjetas',
  done: {
    title_one: '{{count, number}} tarjeta importada',
    title_other: '{{count, number}} tarjetas importadas',
    message:
      'Las puertas las están recibiendo. Mientras tanto, cada tarjeta indica que su sincronización está pendiente.',
    addPhotos: 'Añadir fotos',
  },
};
