export const home = {
  "signedInAs": "Signed in as {{name}}",
  "tasks": "Tasks",
  "alarmCount_one": "{{count, number}} unacknowledged alarm",
  "alarmCount_other": "{{count, number}} unacknowledged alarms",
  "attentionCount_one": "{{count, number}} needs attention",
  "attentionCount_other": "{{count, number}} need attention",
  "noTasks": {
    "title": "No tasks yet",
    "message": "Ask your administrator for the permissions you need."
  },
  "taskTitles": {
    "Doors": "Doors",
    "Elevators": "Elevators",
    "Cards": "Cards",
    "Levels": "Access levels",
    "Events": "Events",
    "Reports": "Reports",
    "Video": "Video",
    "Intrusion": "Intrusion",
    "Audit": "Audit trail"
  },
  "figures": {
    "doors_one": "{{count, number}} of {{totalCount, number}} locked",
    "doors_other": "{{count, number}} of {{totalCount, number}} locked",
    "cabs_one": "{{count, number}} cab",
    "cabs_other": "{{count, number}} cabs",
    "freeFloors_one": "{{count, number}} floor free",
    "freeFloors_other": "{{count, number}} floors free",
    "cards_one": "{{count, number}} active",
    "cards_other": "{{count, number}} active",
    "levels_one": "{{count, number}} level",
    "levels_other": "{{count, number}} levels",
    "events_one": "{{count, number}} today",
    "events_other": "{{count, number}} today",
    "reports_zero": "None running",
    "reports_one": "{{count, number}} running",
    "reports_other": "{{count, number}} running",
    "cameras_one": "{{count, number}} camera",
    "cameras_other": "{{count, number}} cameras",
    "partitions_one": "{{count, number}} of {{totalCount, number}} armed",
    "partitions_other": "{{count, number}} of {{totalCount, number}} armed",
    "audit": "Who did what"
  }
};
