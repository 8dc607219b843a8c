export const errors = {
  offline: 'This needs signal. Try again when you’re back online.',
  unexpected: 'Something went wrong. Try again.',
  seconds_one: '{{count}} second',
  seconds_other: '{{count}} seconds',
  /** One entry for each error code of the API. */
  api: {
    required: 'Fill this in.',
    too_long: 'Use {{limit}} characters or fewer.',
    too_many: 'That’s over the limit of {{limit}}. Remove some first.',
    invalid_value: 'That doesn’t look right. Check it and try again.',
    malformed_request:
      'The server couldn’t read that. Check for an app update.',
    body_too_large: 'That’s too much to send at once.',
    request_timeout: 'The signal dropped part-way. Try again.',
    unauthenticated: 'Sign in to your account again to continue.',
    forbidden: 'You don’t have access to this.',
    not_found: 'This is no longer there.',
    id_conflict: 'That couldn’t be saved. Start it again.',
    edit_conflict: 'Another manager changed this while you were editing.',
    rate_limited: 'Too many tries. Try again in {{delay}}.',
    internal: 'The server had a problem. Try again in a moment.',

    invalid_mobile: 'Check the mobile number and its country.',
    invalid_email: 'Enter an e-mail address like name@example.com.',
    code_incorrect: 'That code isn’t right. Check it and try again.',
    code_expired: 'That code no longer works. Ask for a new one.',
    contact_in_use: 'Another Tallygate account already uses this.',
    verification_required: 'Changing this needs a code. Do it from Settings.',

    sms_unavailable: 'Text messages aren’t set up on this server.',
    sms_country_not_allowed: 'We can’t send text messages to that country.',
    sms_budget_exhausted: 'No more text messages can be sent today.',
    sms_failed: 'The text message couldn’t be sent. Try again soon.',
    email_failed:
      'The e-mail couldn’t be sent. Check the address and try again.',

    site_code_not_found: 'Code not found',
    site_closed: 'Site closed',
    site_has_records:
      'This site has inductions or attendance, which must be kept. Archive it instead.',
    member_blocked: 'The site manager has removed your access to this site.',
    member_conflict:
      'Another manager has just changed this person’s role or access.',
    induction_required: 'Finish this site’s induction first.',

    file_empty: 'This file is empty.',
    file_too_large: 'This file is over the 25 MB limit.',
    file_type_unsupported: 'Only PDF, JPEG and PNG files are accepted.',
    file_damaged: 'This file is damaged or incomplete. Get a new copy.',
    file_password_protected:
      'This PDF needs a password. Save a copy without one.',
    image_too_large: 'This image is over the 100 megapixel limit.',
    upload_quota_exceeded:
      'You’ve reached the daily 2 GB upload limit. Try again in {{delay}}.',

    card_expired: 'Card expired',
    licence_missing: 'Add a photo and number for every required licence.',
    document_not_opened: 'Open every required document.',
    signature_empty:
      'That’s too short to be a signature. Sign your name in full.',

    departure_before_arrival: 'The departure is before the arrival.',
    departure_too_late: 'The departure must be within 48 hours of the arrival.',
    time_in_future: 'That time is in the future.',
    not_on_site: 'They’re no longer signed in.',
    already_on_site: 'They’re already signed in here.',
    attendance_voided: 'This record has been voided, so it can’t be changed.',

    reminder_too_soon: 'Sign-off requests must be at least 30 minutes apart.',
    reminder_limit_reached: 'All 3 sign-off requests have been sent.',
    reminder_to_visitor: 'Visitors don’t have the app. Call them instead.',
    export_too_large:
      'This format holds up to {{limit}} visits. Choose Excel or a shorter range.',
  },
} as const;
