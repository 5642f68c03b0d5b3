export const home = {
  "signedInAs": "Session de {{name}}",
  "tasks": "Tâches",
  "alarmCount_one": "{{count, number}} alarme non acquittée",
  "alarmCount_other": "{{count, number}} alarmes non acquittées",
  "attentionCount_one": "{{count, number}} à vérifier",
  "attentionCount_other": "{{count, number}} à vérifier",
  "noTasks": {
    "title": "Aucune tâche",
    "message": "Demandez à votre administrateur les autorisations nécessaires."
  },
  "taskTitles": {
    "Doors": "Portes",
    "Elevators": "Ascenseurs",
    "Cards": "Badges",
    "Levels": "Niveaux d’accès",
    "Events": "Événements",
    "Reports": "Rapports",
    "Video": "Vidéo",
    "Intrusion": "Intrusion",
    "Audit": "Journal d’audit"
  },
  "figures": {
    "doors_one": "{{count, number}} verrouillée sur {{totalCount, number}}",
    "doors_other": "{{count, number}} verrouillées sur {{totalCount, number}}",
    "cabs_one": "{{count, number}} cabine",
    "cabs_other": "{{count, number}} cabines",
    "freeFloors_one": "{{count, number}} étage libre",
    "freeFloors_other": "{{count, number}} étages libres",
    "cards_one": "{{count, number}} actif",
    "cards_other": "{{count, number}} actifs",
    "levels_one": "{{count, number}} niveau",
    "levels_other": "{{count, number}} niveaux",
    "events_one": "{{count, number}} aujourd’hui",
    "events_other": "{{count, number}} aujourd’hui",
    "reports_zero": "Aucun en cours",
    "reports_one": "{{count, number}} en cours",
    "reports_other": "{{count, number}} en cours",
    "cameras_one": "{{count, number}} caméra",
    "cameras_other": "{{count, number}} caméras",
    "partitions_one": "{{count, number}} armée sur {{totalCount, number}}",
    "partitions_other": "{{count, number}} armées sur {{totalCount, number}}",
    "audit": "Qui a fait quoi"
  }
};
