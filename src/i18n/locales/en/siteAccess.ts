export const siteAccess = {
  card: {
    some: {
      title: 'Also has access at other sites',
      message:
        'You can suspend this card or mark it lost. To change its number, PIN or dates, or to activate or delete it, ask an operator who has all of its sites.',
    },
    none: {
      title: 'Has access only at other sites',
      message:
        'You can add the levels of your sites. For any other change, ask an operator of those sites.',
    },
  },
  level: {
    some: {
      title: 'Includes other sites',
      message:
        'Only your sites’ doors and floors are shown. To change or assign this level, ask an operator who has all of its sites.',
    },
    only: {
      title: 'Belongs to other sites',
      message:
        'To see its doors, or to change or assign it, ask an operator of those sites.',
    },
  },
  sharedLevels: 'Shared with other sites',
  fixedLevels: 'Levels of other sites cannot be removed here.',
};
