export const cardImport = {
  title: 'Importar tarjetas',
  guide: {
    title: 'Añada o actualice tarjetas desde una hoja de cálculo',
    message:
      'XLSX o CSV UTF-8, hasta {{maxRowCount, number}} filas y {{maxMegabyteCount}} MB. Usted indica qué contiene cada columna y revisa los cambios antes de importar.',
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
    facilityCode: 'Código de sitio',
    firstLastName: 'Nombre Apellidos',
    lastFirstName: 'Apellidos, nombre',
    pin: 'PIN',
    department: 'Departamento',
    email: 'Correo',
    notes: 'Notas',
    ignore: 'Omitir',
  },
  columnHints: {
    number: 'De 1 a 20 dígitos. El formato Texto conserva los ceros iniciales.',
    firstName:
      'Hasta 50 caracteres. Una columna puede contener el nombre completo.',
    lastName: 'Hasta 50 caracteres',
    state: 'Activa si está vacío. Usted indica qué significan otras palabras.',
    validFrom: 'El primer día de validez, como 2027-03-01',
    expiresOn: 'El último día de validez, como 2027-12-31, con o sin hora',
    accessLevels: 'Nombres de niveles existentes, separados por punto y coma',
    facilityCode: 'Se une al número: 12 y 345 dan 1200345',
    firstLastName: 'Un nombre completo, como Ana Ruiz',
    lastFirstName: 'Un nombre completo, como Ruiz, Ana',
    pin: 'De 4 a 6 dígitos',
    department: 'Texto libre',
    email: 'Una dirección',
    notes: 'Texto libre',
  },
  chooseFile: 'Elegir archivo',
  chooseAnotherFile: 'Elegir otro archivo',
  changeFile: 'Cambiar',
  editColumns: 'Columnas',
  checking: 'Comprobando…',
  rowCount_one: '{{count, number}} fila',
  rowCount_other: '{{count, number}} filas',
  row: 'Fila {{rowNumber}}',
  noName: 'Sin nombre',
  expiresOn: 'Caduca el {{date}}',
  review: 'Revisar cambios',
  change: '{{field}}: {{value}}',
  keptLost: 'Declarada perdida: sigue bloqueada, diga lo que diga el archivo.',
  mapping: {
    columns: 'Qué contiene cada columna',
    remembered: 'Qué contiene cada columna · como la última vez',
    states: 'Qué significa cada estado',
    sheet: 'Hoja',
    choose: 'Elegir',
    unnamedColumn: 'Columna {{position}}',
    emptyColumn: 'Vacía',
    missing: 'Elija una columna para: {{columns}}',
    updateExisting: 'Actualizar las tarjetas existentes',
    updateHint: 'Por número de tarjeta. Las celdas vacías no cambian nada.',
    enrolled_one: '{{count, number}} número ya está registrado',
    enrolled_other: '{{count, number}} números ya están registrados',
  },
  counts: {
    new_one: '{{count, number}} nueva',
    new_other: '{{count, number}} nuevas',
    changed_one: '{{count, number}} modificada',
    changed_other: '{{count, number}} modificadas',
    unchanged_one: '{{count, number}} sin cambios',
    unchanged_other: '{{count, number}} sin cambios',
  },
  summary: {
    ready: 'Listo para importar',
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
    noEffect: 'No hay nada que cambiar',
    skipped_one: 'Se omite {{count, number}} fila sin número de tarjeta',
    skipped_other: 'Se omiten {{count, number}} filas sin número de tarjeta',
  },
  sections: {
    problem_one: '{{count, number}} fila con problemas',
    problem_other: '{{count, number}} filas con problemas',
    partial: '{{title}} · se muestran las primeras {{listedCount, number}}',
    keptLost_one: '{{count, number}} tarjeta sigue perdida',
    keptLost_other: '{{count, number}} tarjetas siguen perdidas',
    changed_one: '{{count, number}} tarjeta modificada',
    changed_other: '{{count, number}} tarjetas modificadas',
    new_one: '{{count, number}} tarjeta nueva',
    new_other: '{{count, number}} tarjetas nuevas',
  },
  defaultLevels_one:
    'Niveles de acceso para la tarjeta nueva que no tiene ninguno',
  defaultLevels_other:
    'Niveles de acceso para las {{count, number}} tarjetas nuevas que no tienen ninguno',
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
    numberInUse:
      'Número de tarjeta en uso: {{value}}. Para modificar esa tarjeta, vuelva atrás y active «Actualizar las tarjetas existentes».',
    numberLent: 'El número {{value}} está prestado como tarjeta temporal.',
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
    invalidFacilityCode:
      '«{{value}}» no es un código de sitio (0 a 255) con un número (0 a 65535).',
    incompleteName: '«{{value}}» necesita nombre y apellidos.',
    invalidValue: '{{column}}: «{{value}}» es demasiado largo o no es válido.',
    invalidPin: 'El PIN debe tener de 4 a 6 dígitos, y no solo ceros.',
    cardNotPermitted: 'Esta tarjeta o sus niveles van más allá de sus sedes.',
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
    IMPORT_QUOTE_NOT_CLOSED: {
      title: 'Unas comillas de la fila {{rowNumber}} no están cerradas',
      message: 'Ciérrelas o quítelas.',
    },
    IMPORT_WORKBOOK_UNREADABLE: {
      title: 'No se puede leer el libro',
      message: 'Guárdelo como XLSX sin contraseña, o como CSV UTF-8.',
    },
    IMPORT_WORKBOOK_TOO_LARGE: {
      title: 'El libro es demasiado grande',
      message:
        'Copie las tarjetas a un libro nuevo, como máximo {{maxRowCount, number}} filas cada vez.',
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
