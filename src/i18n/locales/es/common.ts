export const common = {
  "back": "Atrás",
  "cancel": "Cancelar",
  "close": "Cerrar",
  "done": "Listo",
  "all": "Todo",
  "seeAll": "Ver todo",
  "tryAgain": "Reintentar",
  "loading": "Cargando",
  "clearSearch": "Borrar la búsqueda",
  "clearField": "Borrar {{label}}",
  "remove": "Quitar {{name}}",
  "show": "Mostrar {{label}}",
  "hide": "Ocultar {{label}}",
  "noResults": {
    "title": "Sin resultados",
    "message": "Revise la ortografía o pruebe con menos palabras o filtros."
  },
  "discard": {
    "title": "¿Descartar los cambios?",
    "message": "Lo que ha escrito no se ha guardado.",
    "confirm": "Descartar",
    "cancel": "Seguir editando"
  },
  "draftRestored": "Se han recuperado los datos sin guardar."
};
