export const home = {
  "signedInAs": "Sesión de {{name}}",
  "tasks": "Tareas",
  "alarmCount_one": "{{count, number}} alarma sin confirmar",
  "alarmCount_other": "{{count, number}} alarmas sin confirmar",
  "attentionCount_one": "{{count, number}} requiere atención",
  "attentionCount_other": "{{count, number}} requieren atención",
  "noTasks": {
    "title": "Aún no hay tareas",
    "message": "Pida a su administrador los permisos que necesita."
  },
  "taskTitles": {
    "Doors": "Puertas",
    "Elevators": "Ascensores",
    "Cards": "Tarjetas",
    "Levels": "Niveles de acceso",
    "Events": "Eventos",
    "Reports": "Informes",
    "Video": "Vídeo",
    "Intrusion": "Intrusión",
    "Audit": "Registro de auditoría"
  },
  "figures": {
    "doors_one": "{{count, number}} de {{totalCount, number}} bloqueada",
    "doors_other": "{{count, number}} de {{totalCount, number}} bloqueadas",
    "cabs_one": "{{count, number}} cabina",
    "cabs_other": "{{count, number}} cabinas",
    "freeFloors_one": "{{count, number}} planta libre",
    "freeFloors_other": "{{count, number}} plantas libres",
    "cards_one": "{{count, number}} activa",
    "cards_other": "{{count, number}} activas",
    "levels_one": "{{count, number}} nivel",
    "levels_other": "{{count, number}} niveles",
    "events_one": "{{count, number}} hoy",
    "events_other": "{{count, number}} hoy",
    "reports_zero": "Ninguno en curso",
    "reports_one": "{{count, number}} en curso",
    "reports_other": "{{count, number}} en curso",
    "cameras_one": "{{count, number}} cámara",
    "cameras_other": "{{count, number}} cámaras",
    "partitions_one": "{{count, number}} de {{totalCount, number}} armada",
    "partitions_other": "{{count, number}} de {{totalCount, number}} armadas",
    "audit": "Quién hizo qué"
  }
};
