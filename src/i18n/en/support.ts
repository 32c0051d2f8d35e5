export const support = {
  title: 'Ask the coach team',
  entryDetail: 'A private thread about your training, meals or account',
  unread_one: '1 new reply',
  unread_other: '{{count}} new replies',
  emptyTitle: 'How can we help?',
  emptyMessage: 'Write below, and add a photo if it helps. Only you and the coach team see this.',
  messageLabel: 'Message',
  emptyDraft: 'Write a message or add a photo.',
  you: 'You',
  seen: 'Seen',
  imageFrom: 'Image from {{name}}',
};
