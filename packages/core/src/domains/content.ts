import * as z from 'zod';

import type { RefusalTable } from '../protocol/command';
import {
  clientId,
  emptyReply,
  idField,
  idParams,
  paragraphsField,
  requiredText,
  textField,
  timeField,
  timeValue,
} from '../protocol/fields';
import { route } from '../protocol/route';
import { imageSchema } from './images';
import { showSettingsSchema } from './shows';

export const CONTENT_LIMITS = { pendingSubmissions: 5, listed: 100, sponsors: 200 } as const;

const reviewStatusSchema = z.enum(['pending', 'approved', 'rejected']);
export type ReviewStatus = z.infer<typeof reviewStatusSchema>;

const decisionSchema = z.object({
  status: reviewStatusSchema.exclude(['pending']),
  /** The details that an applicant can still change, as the admin saw them. */
  seen: z
    .object({ venue: z.string(), endsAt: z.string(), timeZone: z.string(), contact: z.string(), note: z.string() })
    .partial()
    .optional(),
});
export type Decision = z.infer<typeof decisionSchema>;

export const newSubmissionSchema = z
  .object({
    name: requiredText(80, 'Enter the name of the show'),
    venue: requiredText(120, 'Enter the venue'),
    startsAt: timeField,
    endsAt: timeField,
    timeZone: showSettingsSchema.shape.timeZone,
    contact: requiredText(200, 'Enter an email address or a phone number'),
  })
  .refine((show) => show.endsAt > show.startsAt, { path: ['endsAt'], error: 'The show must end after it starts' });
export type NewSubmission = z.infer<typeof newSubmissionSchema>;

const submissionSchema = z.object({
  id: idField,
  name: z.string(),
  venue: z.string(),
  startsAt: timeValue,
  endsAt: timeValue,
  timeZone: z.string(),
  contact: z.string(),
  status: reviewStatusSchema,
  /** The draft show that approval created. */
  showId: idField.nullable(),
});
export type Submission = z.infer<typeof submissionSchema>;

export const accessRequestSchema = z.object({ note: paragraphsField(300).min(1, 'Say which shows you run') });

const applicantSchema = z.object({ displayName: z.string(), email: z.string().nullable() });

const reviewQueueSchema = z.object({
  submissions: z.array(submissionSchema.extend({ from: applicantSchema })),
  accessRequests: z.array(z.object({ id: idField, note: z.string(), from: applicantSchema })),
  /** Those who have organizer access, each with their number of shows that have yet to end. */
  organizers: z.array(applicantSchema.extend({ id: idField, shows: z.number() })),
});
export type ReviewQueue = z.infer<typeof reviewQueueSchema>;

export const sponsorKindSchema = z.enum(['carousel', 'adbox', 'spotlight']);
export type SponsorKind = z.infer<typeof sponsorKindSchema>;

const isWebAddress = (link: string): boolean => /^https?:\/\/\S+$/i.test(link) && z.url().safeParse(link).success;

const sponsorFields = z.object({
  kind: sponsorKindSchema,
  title: requiredText(80, 'Enter a title'),
  text: paragraphsField(300),
  imageId: idField.nullable(),
  link: textField(500).refine(
    (link) => link === '' || isWebAddress(link),
    'Enter an address that starts with https:// or http://',
  ),
  activeFrom: timeField,
  activeTo: timeField,
});

export const sponsorSettingsSchema = sponsorFields
  .extend({
    text: sponsorFields.shape.text.default(''),
    imageId: sponsorFields.shape.imageId.default(null),
    link: sponsorFields.shape.link.default(''),
  })
  .refine((sponsor) => sponsor.activeTo > sponsor.activeFrom, {
    path: ['activeTo'],
    error: 'It must end after it starts',
  })
  .refine((sponsor) => sponsor.kind !== 'carousel' || sponsor.imageId !== null, {
    path: ['imageId'],
    error: 'Choose a picture for the banner',
  });
export type SponsorSettings = z.infer<typeof sponsorSettingsSchema>;

const sponsorSchema = z.object({
  id: idField,
  kind: sponsorKindSchema,
  title: z.string(),
  text: z.string(),
  image: imageSchema.nullable(),
  /** Empty when there is none. */
  link: z.string(),
  activeFrom: timeValue,
  activeTo: timeValue,
});
export type Sponsor = z.infer<typeof sponsorSchema>;

const sponsorsReply = z.object({ sponsors: z.array(sponsorSchema) });
const idReply = z.object({ id: idField });

export const contentRoutes = {
  sponsors: route({
    method: 'GET',
    path: '/sponsors',
    summary: 'Sponsor and spotlight content that is between its dates',
    reply: sponsorsReply,
  }),
  submitShow: route({
    method: 'POST',
    path: '/submissions',
    summary: 'Ask for a show to be added',
    body: newSubmissionSchema.safeExtend(clientId),
    reply: idReply,
  }),
  mySubmissions: route({
    method: 'GET',
    path: '/submissions',
    summary: 'The shows that the caller has submitted, newest first',
    reply: z.object({ submissions: z.array(submissionSchema) }),
  }),
  requestAccess: route({
    method: 'PUT',
    path: '/me/organizer-request',
    summary: 'Ask for organizer access',
    body: accessRequestSchema,
    reply: emptyReply,
  }),
  myAccessRequest: route({
    method: 'GET',
    path: '/me/organizer-request',
    summary: "How the caller's request for organizer access stands",
    reply: z.object({ status: reviewStatusSchema.nullable() }),
  }),
};

export const adminRoutes = {
  queue: route({
    method: 'GET',
    path: '/admin/queue',
    summary: 'Submitted shows and access requests that await a decision, oldest first, and the organizers',
    reply: reviewQueueSchema,
  }),
  decideSubmission: route({
    method: 'PATCH',
    path: '/admin/submissions/:id',
    summary: 'Approve a submitted show, which becomes a draft of its submitter, or reject it',
    params: idParams,
    body: decisionSchema,
    reply: z.object({ showId: idField.nullable() }),
  }),
  decideAccess: route({
    method: 'PATCH',
    path: '/admin/organizer-requests/:id',
    summary: 'Grant or refuse organizer access',
    params: idParams,
    body: decisionSchema,
    reply: emptyReply,
  }),
  revokeOrganizer: route({
    method: 'DELETE',
    path: '/admin/organizers/:id',
    summary: "Take back a person's organizer access, and end their shows",
    params: idParams,
    reply: emptyReply,
  }),
  sponsors: route({
    method: 'GET',
    path: '/admin/sponsors',
    summary: 'All sponsor and spotlight content, whatever its dates',
    reply: sponsorsReply,
  }),
  addSponsor: route({
    method: 'POST',
    path: '/admin/sponsors',
    summary: 'Add sponsor or spotlight content',
    body: sponsorSettingsSchema.safeExtend(clientId),
    reply: idReply,
  }),
  updateSponsor: route({
    method: 'PUT',
    path: '/admin/sponsors/:id',
    summary: 'Change sponsor or spotlight content. Fields left out stay as they are',
    params: idParams,
    body: sponsorFields.partial(),
    reply: emptyReply,
  }),
  removeSponsor: route({
    method: 'DELETE',
    path: '/admin/sponsors/:id',
    summary: 'Delete sponsor or spotlight content',
    params: idParams,
    reply: emptyReply,
  }),
};

export const contentRefusals = {
  TOO_MANY_SUBMISSIONS: [409, `You can have at most ${CONTENT_LIMITS.pendingSubmissions} shows waiting for review`],
  TOO_MANY_SPONSORS: [409, `There can be at most ${CONTENT_LIMITS.sponsors} sponsors. Delete one that has ended`],
  APPLICATION_CHANGED: [409, 'The applicant has just changed this. Read it again, then decide'],
  ALREADY_DECIDED: [409, 'This has already been decided'],
  ALREADY_ORGANIZER: [409, 'You already have organizer access'],
} as const satisfies RefusalTable;
