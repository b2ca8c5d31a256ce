import type * as Core from '@forereel/core';
import type * as Tables from './tables';

interface CoreEnums {
  credit_role: Core.Role;
  film_status: Core.FilmStatus;
  minor_credit_kind: Core.MinorCreditKind;
  offer_kind: Core.OfferKind;
  release_type: Core.ReleaseType;
  reminder_kind: Core.ReminderKind;
  reminder_status: Core.ReminderStatus;
  target_type: Core.TargetType;
}

interface TableEnums {
  credit_role: Tables.CreditRole;
  film_status: Tables.FilmStatus;
  minor_credit_kind: Tables.MinorCreditKind;
  offer_kind: Tables.OfferKind;
  release_type: Tables.ReleaseType;
  reminder_kind: Tables.ReminderKind;
  reminder_status: Tables.ReminderStatus;
  target_type: Tables.TargetType;
}

type AssertSubset<Subset extends Superset, Superset> = Subset;

/** Fails to compile when core and the migrations disagree about the values of an enum. */
export type EnumsAgree = [
  AssertSubset<CoreEnums, TableEnums>,
  AssertSubset<TableEnums, CoreEnums>,
];
