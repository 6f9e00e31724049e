import { parsePhoneNumbers } from '../../models/phoneNumber';
import { CATEGORY_BY_KIND, type ResourceKind } from '../../models/resource';
import { getWaterSafety, type Tags } from './osmTags';

// OpenStreetMap's own limit on a tag value.
const MAX_TAG_LENGTH = 255;

function cleanText(text = ''): string | undefined {
  return (
    text
      .slice(0, MAX_TAG_LENGTH)
      .normalize()
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim() || undefined
  );
}

function readPhone(tags: Tags): string | undefined {
  const freeText = [tags.phone, tags['contact:phone'], tags['contact:mobile']]
    .map(value => value?.slice(0, MAX_TAG_LENGTH))
    .join(';');
  return (
    parsePhoneNumbers(freeText)
      .map(number => number.text)
      .join('; ') || undefined
  );
}

/** An unnamed element gets an empty `name`. */
export function readResourceDetails(kind: ResourceKind, tags: Tags) {
  const category = CATEGORY_BY_KIND[kind];
  const street = tags['addr:street'];
  const isEmergencyKnown =
    kind === 'hospital' &&
    (tags.emergency === 'yes' || tags.emergency === 'no');
  return {
    category,
    kind,
    name:
      cleanText(tags.name) ?? cleanText(tags['name:en'] ?? tags.brand) ?? '',
    phone: readPhone(tags),
    hours: cleanText(tags.opening_hours),
    address: cleanText(street && `${tags['addr:housenumber'] ?? ''} ${street}`),
    waterSafety: category === 'water' ? getWaterSafety(tags) : undefined,
    audience: cleanText(
      tags['social_facility:for']?.replace(/_/g, ' ').replace(/;/g, ', '),
    ),
    hasEmergencyDepartment: isEmergencyKnown
      ? tags.emergency === 'yes'
      : undefined,
  };
}
