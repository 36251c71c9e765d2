// Anyone may see a notification, so it says nothing of what the app is for.
export const reminderWords = { title: 'A moment for you', body: 'Whenever you are ready.' };
