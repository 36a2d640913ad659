const AOSP = 'Copyright The Android Open Source Project';
const GOOGLE = 'Copyright Google Inc.';
const META = 'Copyright (c) Meta Platforms, Inc. and affiliates.';
const SQUARE = 'Copyright Square, Inc.';

/**
 * The libraries that Gradle links into the APK, by SPDX licence. `ids` are the Maven groups, group
 * prefixes or C++ directories that an entry covers; one without `ids` is compiled into another.
 */
export const ANDROID_LIBRARIES_BY_LICENCE = {
  'Apache-2.0': [
    { name: 'AndroidSVG', ids: ['com.caverock'], notice: 'Copyright Cave Rock Software Ltd' },
    { name: 'AndroidX and Media3', ids: ['androidx'], notice: AOSP },
    {
      name: 'Apache Commons Codec and IO',
      ids: ['commons-codec', 'commons-io'],
      notice:
        'Copyright The Apache Software Foundation. This product includes software developed at The Apache Software Foundation (https://www.apache.org/).',
    },
    {
      name: 'APNG4Android',
      ids: ['com.github.penfeizhou.android.animation'],
      notice: 'Copyright 2019 Zhou Pengfei',
    },
    { name: 'fbjni', ids: ['com.facebook.fbjni'], notice: META },
    { name: 'Folly', ids: ['folly'], notice: META },
    { name: 'Glide DiskLruCache', notice: `Copyright 2012 Jake Wharton. ${AOSP}` },
    { name: 'Glide Transformations', ids: ['jp.wasabeef'], notice: 'Copyright (C) 2020 Wasabeef' },
    { name: 'Gson', ids: ['com.google.code.gson'], notice: GOOGLE },
    { name: 'javax.inject', ids: ['javax.inject'], notice: 'Copyright The JSR-330 Expert Group' },
    {
      name: 'Kotlin and its libraries',
      ids: ['org.jetbrains'],
      notice: 'Copyright JetBrains s.r.o. and Kotlin Programming Language contributors',
    },
    { name: 'Material Components', ids: ['com.google.android.material'], notice: AOSP },
    { name: 'OkHttp', ids: ['com.squareup.okhttp3'], notice: SQUARE },
    { name: 'Okio', ids: ['com.squareup.okio'], notice: SQUARE },
    { name: 'SoLoader', ids: ['com.facebook.soloader'], notice: META },
    { name: 'zstd-kmp', ids: ['com.squareup.zstd'], notice: SQUARE },
  ],
  blessing: [{ name: 'SQLite', notice: 'SQLite is in the public domain.' }],
  'BSD-2-Clause': [
    {
      name: 'Glide',
      ids: ['com.github.bumptech.glide'],
      notice: 'Copyright 2014 Google, Inc. All rights reserved.',
    },
  ],
  'BSD-3-Clause': [
    {
      name: 'Device Year Class',
      ids: ['com.facebook.device.yearclass'],
      notice: 'Copyright (c) 2015, Facebook, Inc. All rights reserved.',
    },
    {
      name: 'double-conversion',
      ids: ['double-conversion'],
      notice: 'Copyright 2006-2011, the V8 project authors. All rights reserved.',
    },
    { name: 'glog', ids: ['glog'], notice: `${GOOGLE} All rights reserved.` },
    {
      name: 'JSR 305 annotations',
      ids: ['com.google.code.findbugs'],
      notice: 'Copyright JSR305 expert group. All rights reserved.',
    },
    { name: 'Zstandard', notice: `${META} All rights reserved.` },
  ],
  'BSL-1.0': [{ name: 'Boost', ids: ['boost'], notice: 'Copyright the Boost authors' }],
  MIT: [
    { name: 'Brotli', ids: ['org.brotli'], notice: 'Copyright (c) the Brotli Authors.' },
    { name: 'fast_float', ids: ['fast_float'], notice: 'Copyright (c) The fast_float authors' },
    {
      name: 'fmt',
      ids: ['fmt'],
      notice: 'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors',
    },
    {
      name: 'Fresco',
      ids: ['com.facebook.fresco'],
      notice: `${META} This software is based in part on the work of the Independent JPEG Group.`,
    },
    { name: 'Glide GIF decoder', notice: 'Copyright (c) 2013 Xcellent Creations, Inc.' },
    { name: 'Hermes', ids: ['com.facebook.hermes'], notice: META },
    { name: 'Infer annotations', ids: ['com.facebook.infer.annotation'], notice: META },
    {
      name: 'Pika',
      ids: ['io.github.lukmccall.pika'],
      notice: 'Copyright (c) 2026 Lukasz Kosmaty',
    },
    { name: 'React Native for Android', ids: ['com.facebook.react'], notice: META },
    { name: 'Yoga', ids: ['com.facebook.yoga'], notice: META },
  ],
};

const COVERED_IDS = Object.values(ANDROID_LIBRARIES_BY_LICENCE)
  .flat()
  .flatMap(({ ids = [] }) => ids);

/** `id` is a result of `listAndroidDependencies`. */
export const hasNotice = (id) =>
  COVERED_IDS.some((coveredId) => id === coveredId || id.startsWith(`${coveredId}.`));
