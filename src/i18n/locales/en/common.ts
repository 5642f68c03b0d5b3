export const common = {
  "back": "Back",
  "cancel": "Cancel",
  "close": "Close",
  "done": "Done",
  "all": "All",
  "seeAll": "See all",
  "tryAgain": "Try again",
  "loading": "Loading",
  "clearSearch": "Clear search",
  "clearField": "Clear {{label}}",
  "remove": "Remove {{name}}",
  "show": "Show {{label}}",
  "hide": "Hide {{label}}",
  "noResults": {
    "title": "No matches",
    "message": "Check the spelling, or try fewer words or filters."
  },
  "discard": {
    "title": "Discard changes?",
    "message": "What you entered has not been saved.",
    "confirm": "Discard",
    "cancel": "Keep editing"
  },
  "draftRestored": "Your unsaved input is back."
};
