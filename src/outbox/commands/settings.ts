import {
  applyEdit,
  closuresOf,
  formatPesos,
  formatPhone,
  profileFieldsSchema,
  WEEK,
  workshopClosuresSchema,
  workshopSettingsSchema,
  type ClosedDates,
  type OpenStretch,
  type WorkshopClosures,
  type WorkshopSettings,
} from '@guaya/domain';
import { noticeLabel, serviceLabel, stretchesLabel } from '@i18n/workshops';
import { accountCalls } from '@services/accounts.service';
import { profileCalls } from '@services/profile.service';
import { workshopCalls } from '@services/workshops.service';
import { z } from 'zod';
import { defineEdit } from '../defineEdit';
import {
  labelled,
  yesOrNo,
  type DetailsByField,
  type Formatters,
} from '../details';

// A user has one of each, so these stand in for ids.
export const OWN_PROFILE = 'me';
export const OWN_WORKSHOP = 'workshop';

function workshopDetails({
  t,
  dates,
}: Formatters): DetailsByField<WorkshopSettings> {
  return {
    name: labelled(t('workshops.name')),
    phone: labelled(t('workshops.phone'), formatPhone),
    address: labelled(t('workshops.address')),
    city: labelled(t('workshops.city')),
    lat: labelled(t('outbox.latitude')),
    lon: labelled(t('outbox.longitude')),
    listed: labelled(t('workshops.listed'), yesOrNo(t)),
    services: labelled(t('workshops.offered'), services =>
      services.map(service => serviceLabel(t, service)).join(', '),
    ),
    prices: labelled(t('workshops.prices.title'), prices =>
      prices
        .map(
          ({ service, price }) =>
            `${serviceLabel(t, service)} ${formatPesos(price)}`,
        )
        .join('\n'),
    ),
    capacity: labelled(t('workshops.rules.capacity')),
    autoConfirm: labelled(t('workshops.rules.autoConfirm'), yesOrNo(t)),
    minNoticeMinutes: labelled(t('workshops.rules.notice'), minutes =>
      noticeLabel(t, minutes),
    ),
    hours: (hours, before) =>
      WEEK.flatMap(day =>
        labelled<OpenStretch[]>(t(`workshops.weekdays.${day}`), stretches =>
          stretchesLabel(t, dates, stretches),
        )(hours[day], before?.[day]),
      ),
  };
}

function closuresDetails({
  t,
  dates,
}: Formatters): DetailsByField<WorkshopClosures> {
  const runText = ({ from, to, note }: ClosedDates): string =>
    `${dates.day(from, 'short')} – ${dates.day(to, 'short')} ${note ?? ''}`.trim();
  return {
    opensOnHolidays: labelled(t('workshops.closed.holidays'), yesOrNo(t)),
    closedDates: labelled(t('workshops.closed.title'), runs =>
      runs.map(runText).join('\n'),
    ),
  };
}

export const settingsCommands = {
  editProfile: defineEdit({
    target: z.literal(OWN_PROFILE),
    fields: profileFieldsSchema,
    current: (_, read) => read(accountCalls.me()),
    request: (_, body) => profileCalls.edit(body),
    ids: id => ({ changes: [id] }),
    pending: (_, edit) => ({
      users: own => own.map(user => applyEdit(user, edit)),
    }),
    details: ({ t }) => ({
      name: labelled(t('accounts.name')),
      email: labelled(t('accounts.email')),
      phone: labelled(t('accounts.phone'), formatPhone),
    }),
    form: () => ['OwnProfile', undefined],
  }),

  editWorkshop: defineEdit({
    target: z.literal(OWN_WORKSHOP),
    fields: workshopSettingsSchema,
    current: (_, read) => read(workshopCalls.own()),
    request: (_, body) => workshopCalls.saveProfile(body),
    ids: id => ({ changes: [id] }),
    pending: (_, edit) => ({
      workshops: own => own.map(workshop => applyEdit(workshop, edit)),
    }),
    details: workshopDetails,
    form: () => ['WorkshopProfile', undefined],
  }),

  editClosures: defineEdit({
    target: z.literal(OWN_WORKSHOP),
    fields: workshopClosuresSchema,
    current: (_, read) => read(workshopCalls.own()).then(closuresOf),
    request: (_, body) => workshopCalls.saveClosures(body),
    ids: id => ({ changes: [id] }),
    pending: (_, edit) => ({
      workshops: own => own.map(workshop => applyEdit(workshop, edit)),
    }),
    details: closuresDetails,
    form: () => ['ClosedDates', undefined],
  }),
};
