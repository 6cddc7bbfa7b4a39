// Preloaded into the phone's process, beneath SQLite and Node. It spoils writes to files under
// FAULT_FOLDER, as the shared file FAULT_CONTROL says, and leaves all other writes alone.
#define _GNU_SOURCE
#include <errno.h>
#include <fcntl.h>
#include <signal.h>
#include <stdint.h>
#include <stdio.h>
#include <stdlib.h>
#include <string.h>
#include <sys/mman.h>
#include <sys/stat.h>
#include <sys/syscall.h>
#include <unistd.h>

enum { NONE, FAIL_ONCE, DISK_FULL, DIE };

static volatile struct { int32_t mode, countdown, fired; } *control;
static const char *folder;

__attribute__((constructor)) static void attach(void) {
  folder = getenv("FAULT_FOLDER");
  int file = open(getenv("FAULT_CONTROL"), O_RDWR);
  control = mmap(NULL, sizeof *control, PROT_READ | PROT_WRITE, MAP_SHARED, file, 0);
  if (control == MAP_FAILED) abort();
  close(file);
}

static int is_watched(int file) {
  char link[32], path[4096] = "";
  snprintf(link, sizeof link, "/proc/self/fd/%d", file);
  return readlink(link, path, sizeof path - 1) > 0 && strncmp(path, folder, strlen(folder)) == 0;
}

// An offset of -1 writes at the file's own position.
static ssize_t pass_on(int file, const void *bytes, size_t count, off_t offset) {
  return offset < 0 ? syscall(SYS_write, file, bytes, count)
                    : syscall(SYS_pwrite64, file, bytes, count, offset);
}

static ssize_t spoil(int file, const void *bytes, size_t count, off_t offset) {
  if (!control || control->mode == NONE || !is_watched(file) || --control->countdown > 0)
    return pass_on(file, bytes, count, offset);

  if (control->mode == DISK_FULL) {
    // A full disk still overwrites what a file already has.
    struct stat status;
    fstat(file, &status);
    off_t start = offset < 0 ? lseek(file, 0, SEEK_CUR) : offset;
    if (start + (off_t)count <= status.st_size) return pass_on(file, bytes, count, offset);
    control->fired = 1;
    errno = ENOSPC;
    return -1;
  }

  pass_on(file, bytes, count / 2, offset);
  control->fired = 1;
  if (control->mode == DIE) kill(getpid(), SIGKILL);
  control->mode = NONE;
  errno = EIO;
  return -1;
}

ssize_t write(int file, const void *bytes, size_t count) { return spoil(file, bytes, count, -1); }
ssize_t pwrite(int file, const void *bytes, size_t count, off_t offset) { return spoil(file, bytes, count, offset); }
ssize_t pwrite64(int file, const void *bytes, size_t count, off64_t offset) { return spoil(file, bytes, count, offset); }
