import { messageRoutes as routes } from '@card-show/core';

import { api, read, write } from '../api';

export const { useSentMessagesQuery, useRecipientsQuery, useSendMessageMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    sentMessages: read(build, routes.sent, ['announcements', 'attendees']),
    recipients: read(build, routes.recipients, ['attendees']),
    sendMessage: write(build, routes.send, ['announcements']),
  }),
});
