type ProfileErrorReason =
  | 'cafe_profile_name_missing'
  | 'street_missing'
  | 'postcode_invalid'
  | 'cafe_city_missing'
  | 'cafe_text_too_long'
  | 'pin_too_far'
  | 'orders_at_old_address';

type HoursErrorReason =
  | 'time_invalid'
  | 'date_invalid'
  | 'hours_empty_window'
  | 'hours_overlap'
  | 'hours_overlap_overnight'
  | 'exception_date_repeated'
  | 'orders_outside_hours';

type MenuErrorReason =
  | 'price_missing'
  | 'price_invalid'
  | 'price_negative'
  | 'price_ambiguous'
  | 'price_too_high'
  | 'price_below_reductions'
  | 'menu_label_missing'
  | 'menu_label_too_long'
  | 'menu_text_too_long'
  | 'image_url_invalid'
  | 'option_label_repeated';

export type CafeErrorReason = ProfileErrorReason | HoursErrorReason | MenuErrorReason;
