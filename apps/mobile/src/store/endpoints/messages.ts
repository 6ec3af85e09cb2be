import { messageRoutes as routes } from '@card-show/core';

import { api, read, write } from '../api';

export const { useSentMessagesQuery, useRecipientsQuery, useSendMessageMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    sentMessages: read(build, routes.sent, ['messages']),
    recipients: read(build, routes.recipients, ['roster']),
    sendMessage: write(build, routes.send, ['messages']),
  }),
});
