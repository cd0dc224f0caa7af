export const paywall = {
  paywall: {
    reason: {
      calendar: 'The calendar is part of Premium.',
      insights: 'Your own insights are part of Premium.',
      sharing: 'Sharing a project is part of Premium.',
      milestones: 'Milestones are part of Premium.',
      projects: 'The free version has room for {{limit}} active projects.',
      filters: 'The free version has room for {{limit}} saved filters.',
    },
    feature: {
      insights: 'Insights by prayer, weekday and hour',
      calendar: 'A calendar for three days, a week or a month',
      sharing: 'Shared projects, with tasks to assign',
      milestones: 'Milestones for your projects',
      unlimited: 'Unlimited projects and saved filters',
    },
    staysFree:
      'Always free and without ads: prayer times, tasks, ibadat, the evening review, time tracking, {{limit}} projects and {{limit}} saved filters.',
    plans: 'Plan',
    plan: {
      monthly: 'Monthly',
      yearly: 'Yearly',
    },
    price: {
      monthly: '{{price}} a month',
      yearly: '{{price}} a year',
    },
    buy: 'Get Premium',
    noCharge:
      'This version uses a local test store: nothing is charged, and the prices are examples.',
    restore: 'Restore purchases',
    active:
      'You have Premium on this device, from the local test store. Nothing is charged.',
    end: 'End Premium',
    outcome: {
      purchased: 'Premium is on.',
      restored: 'Your Premium was restored.',
      cancelled:
        'The purchase was cancelled. You are still on the free version.',
      nothingToRestore: 'There is no earlier purchase to restore.',
      failed:
        'The store reported an error, and nothing has changed. Try again.',
    },
    status: {
      on: 'Premium is on',
      off: 'Free version',
    },
    statusDetail: {
      on: 'From the local test store; nothing is charged',
      off: 'See what Premium adds',
    },
    testStore: 'Test store',
    behaviour: {
      succeed: 'Purchases succeed',
      cancel: 'Purchases are cancelled',
      fail: 'Purchases fail',
      slow: 'Purchases are slow',
    },
  },
};
