export const alarmComments = {
  label: 'Comment',
  add: 'Add comment',
  added: 'Comment added',
  addedInstead: 'Your comment was added to the alarm',
  tooMany: 'This alarm takes no more comments',
};
